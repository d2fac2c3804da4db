import * as db from '@fivebar/shared-data-access';
import { canMergeChanges, type ScoreChange } from '@fivebar/shared-domain';
import { createBoard, type Board } from './board';
import { markGroupUpdated } from './groupWrites';
import type { StoreContext } from './state';

/** Writes a counter's score and returns the board with it. The caller writes the score change. */
export function writeScore(
  context: StoreContext,
  board: Board,
  counterId: string,
  score: number,
  latestChange: ScoreChange | null,
): Board {
  db.updateCounterScore(context.connection, counterId, score);
  markGroupUpdated(context, board.group.id);
  const scores = new Map(board.scores).set(counterId, score);
  return createBoard({ ...board, scores, latestChange });
}

interface StoredChange {
  latestChange: ScoreChange | null;
  /** The delta of change plus that of the change it merged into, if any. */
  mergedDelta: number;
}

/** Appends change, or merges it into latestChange. A merge that sums to 0 drops the row. */
export function writeScoreChange(
  { connection }: StoreContext,
  latestChange: ScoreChange | null,
  change: ScoreChange,
): StoredChange {
  if (!latestChange || !canMergeChanges(latestChange, change)) {
    db.insertScoreChanges(connection, [change]);
    return { latestChange: change, mergedDelta: change.delta };
  }

  const mergedDelta = latestChange.delta + change.delta;
  if (mergedDelta === 0) {
    db.deleteScoreChange(connection, latestChange);
    return {
      latestChange: db.selectLatestScoreChange(connection, change.groupId),
      mergedDelta,
    };
  }

  const { sequence } = latestChange;
  const mergedChange = { ...change, sequence, delta: mergedDelta };
  db.updateScoreChange(connection, mergedChange);
  return { latestChange: mergedChange, mergedDelta };
}
