import * as db from '@fivebar/shared-data-access';
import {
  getWinningDirection,
  rankCounters,
  type Counter,
  type ResultEntry,
  type ResultWithEntries,
} from '@fivebar/shared-domain';
import { getScoredCounters, requireBoard, type Board } from '../board';
import { commitRetryableWrite, commitWrite } from '../commitWrite';
import {
  reloadBoard,
  requireGroup,
  restoreGameSnapshot,
  writeGroupFields,
} from '../groupWrites';
import { playHaptic } from '../playHaptic';
import { addRoundScores } from '../rounds';
import type { AppState, StoreContext } from '../state';
import { createToast, showToast } from '../toast';

type ViewResultHandler = (resultId: string) => void;

export function createResultActions(context: StoreContext) {
  const { connection, services, state } = context;

  /** Trailing rounds without changes are left out. */
  function getCountersWithPlayedRounds(
    board: Board,
  ): (Counter & Pick<ResultEntry, 'roundScores'>)[] {
    const counters = getScoredCounters(board);
    if (!board.group.tracksRounds) {
      return counters.map((counter) => ({ ...counter, roundScores: null }));
    }
    const storedScores = db.selectRoundScores(connection, board.group.id);
    const roundCount = storedScores.reduce(
      (lastRound, { round }) => Math.max(lastRound, round),
      1,
    );
    return addRoundScores(counters, storedScores, roundCount);
  }

  function createResult(board: Board): ResultWithEntries {
    const resultId = services.randomSource.createUuid();
    const rankedCounters = rankCounters(
      getCountersWithPlayedRounds(board),
      getWinningDirection(board.group),
    );
    return {
      id: resultId,
      groupId: board.group.id,
      savedAt: services.clock.getTimeMs(),
      sortModeAtSave: board.group.sortMode,
      entries: rankedCounters.map((counter) => ({
        id: services.randomSource.createUuid(),
        resultId,
        counterName: counter.name,
        colorHex: counter.colorHex,
        emoji: counter.emoji,
        score: counter.score,
        rank: counter.rank,
        position: counter.position,
        initialScore: counter.initialScore,
        roundScores: counter.roundScores,
      })),
    };
  }

  function saveResultAndReset(
    board: Board,
    onViewResult: ViewResultHandler,
  ): Partial<AppState> {
    const { id: groupId, initialScore } = board.group;
    const snapshot = {
      group: requireGroup(context, groupId),
      counters: getScoredCounters(board),
      deletedChanges: db.selectGroupScoreChanges(connection, groupId),
    };
    const result = createResult(board);
    db.insertResults(connection, [result]);
    db.deleteGroupScoreChanges(connection, groupId);
    db.resetCounterScores(connection, groupId, initialScore);
    writeGroupFields(context, board, { currentRound: 1 });

    const undoReset = () =>
      commitRetryableWrite(context, () => {
        db.deleteResult(connection, result.id);
        return restoreGameSnapshot(context, snapshot);
      });
    return {
      ...reloadBoard(context, groupId),
      toast: createToast('notice', 'Saved to history', [
        { label: 'View', onPress: () => onViewResult(result.id) },
        { label: 'Undo', onPress: undoReset },
      ]),
    };
  }

  /** Saves the scores as a result and starts a new game. The toast's View calls onViewResult. */
  function resetAllCounters(onViewResult: ViewResultHandler): boolean {
    const board = requireBoard(state.getState());
    if (board.counters.length === 0) {
      showToast(context, 'notice', 'Nothing to reset.');
      return false;
    }
    const isCommitted = commitWrite(
      context,
      () => saveResultAndReset(board, onViewResult),
      () => resetAllCounters(onViewResult),
    );
    if (isCommitted) playHaptic(context, 'scoreChanged');
    return isCommitted;
  }

  function deleteResult(resultId: string): boolean {
    return commitRetryableWrite(context, () => {
      const result = db.selectResult(connection, resultId);
      if (!result) throw new Error(`Result not found: resultId=${resultId}`);
      db.deleteResult(connection, resultId);

      const undoDeletion = () =>
        commitRetryableWrite(context, () => {
          db.insertResults(connection, [result]);
          return {};
        });
      return {
        toast: createToast('notice', 'Result deleted', [
          { label: 'Undo', onPress: undoDeletion },
        ]),
      };
    });
  }

  return { resetAllCounters, deleteResult };
}
