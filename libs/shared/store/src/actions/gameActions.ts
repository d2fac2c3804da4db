import * as db from '@fivebar/shared-data-access';
import {
  formatDelta,
  formatNumber,
  getUndoStep,
  MAX_ROUND,
  type ScoreChange,
} from '@fivebar/shared-domain';
import { requireBoard, requireCounter, type Board } from '../board';
import { commitRetryableWrite, commitWrite } from '../commitWrite';
import { writeGroupFields } from '../groupWrites';
import { playHaptic } from '../playHaptic';
import { writeScore } from '../scoreWrites';
import type { AppState, StoreContext } from '../state';
import { createToast, showToast } from '../toast';

/** Actions that move through the game: forward to the next round, or back by one step. */
export function createGameActions(context: StoreContext) {
  const { connection, state } = context;

  function revertEmptyRound(board: Board): Partial<AppState> {
    const currentRound = board.group.currentRound - 1;
    const message = `Back to round ${formatNumber(currentRound)}`;
    return {
      board: writeGroupFields(context, board, { currentRound }),
      toast: createToast('undoNotice', message),
    };
  }

  function revertChange(board: Board, change: ScoreChange): Partial<AppState> {
    const { counterId, groupId, kind, delta } = change;
    const { name, score } = requireCounter(board, counterId);
    db.deleteScoreChange(connection, change);
    const latestChange = db.selectLatestScoreChange(connection, groupId);
    const description = kind === 'reset' ? 'reset' : formatDelta(delta);
    return {
      board: writeScore(context, board, counterId, score - delta, latestChange),
      scoreEvent: {
        counterId,
        isTap: false,
        runningDelta: 0,
        isClamped: false,
      },
      toast: createToast('undoNotice', `Undid ${description} for ${name}`),
    };
  }

  function undoLatestStep(): boolean {
    const board = requireBoard(state.getState());
    const step = getUndoStep(board.group, board.latestChange);
    if (!step) return false;
    if (step.kind === 'revertEmptyRound') {
      return commitWrite(
        context,
        () => revertEmptyRound(board),
        undoLatestStep,
      );
    }

    const isCommitted = commitWrite(
      context,
      () => revertChange(board, step.change),
      undoLatestStep,
    );
    if (isCommitted) playHaptic(context, 'scoreChanged');
    return isCommitted;
  }

  function startNextRound(): boolean {
    const board = requireBoard(state.getState());
    const currentRound = board.group.currentRound + 1;
    if (currentRound > MAX_ROUND) {
      const message = `A game can have up to ${formatNumber(MAX_ROUND)} rounds.`;
      showToast(context, 'error', message);
      return false;
    }
    return commitRetryableWrite(context, () => ({
      board: writeGroupFields(context, board, { currentRound }),
    }));
  }

  return { undoLatestStep, startNextRound };
}
