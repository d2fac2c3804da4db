import { selectCounterRoundScore } from '@fivebar/shared-data-access';
import {
  applyDelta,
  formatScore,
  getKeypadDelta,
  type KeypadMode,
  type ScoreChangeKind,
} from '@fivebar/shared-domain';
import { requireBoard, requireCounter, type Board } from '../board';
import { commitWrite } from '../commitWrite';
import { playHaptic } from '../playHaptic';
import { writeScore, writeScoreChange } from '../scoreWrites';
import type { StoreContext } from '../state';

export interface KeypadEntry {
  counterId: string;
  mode: KeypadMode;
  amount: number;
  /** When set, the entry acts on the counter's score in that round instead of on its total. */
  round?: number;
}

interface ScoreRequest {
  counterId: string;
  kind: ScoreChangeKind;
  round?: number;
  /** Called inside the transaction. */
  getRequestedDelta: (score: number, board: Board) => number;
}

export function createScoreActions(context: StoreContext) {
  const { connection, services, state } = context;

  function changeScore(request: ScoreRequest, onRetry?: () => void): boolean {
    const { counterId, kind, round } = request;
    const isTap = kind === 'tap';

    const isCommitted = commitWrite(
      context,
      () => {
        const board = requireBoard(state.getState());
        const { group, latestChange } = board;
        const oldScore = requireCounter(board, counterId).score;
        const requestedDelta = request.getRequestedDelta(oldScore, board);
        const { score, delta, isClamped } = applyDelta(
          oldScore,
          requestedDelta,
        );
        const scoreEvent = { counterId, isTap, isClamped, runningDelta: 0 };
        // Nothing is written, so the current toast's Undo stays valid.
        if (delta === 0) return { scoreEvent, toast: state.getState().toast };

        const stored = writeScoreChange(context, latestChange, {
          groupId: group.id,
          sequence: (latestChange?.sequence ?? 0) + 1,
          counterId,
          kind,
          delta,
          scoreAfter: score,
          round: round ?? group.currentRound,
          entryRound: group.currentRound,
          changedAt: services.clock.getTimeMs(),
        });
        const runningDelta = isTap ? stored.mergedDelta : 0;
        return {
          board: writeScore(
            context,
            board,
            counterId,
            score,
            stored.latestChange,
          ),
          scoreEvent: { ...scoreEvent, runningDelta },
        };
      },
      onRetry,
    );

    if (isCommitted) reportScore(counterId);
    return isCommitted;
  }

  function reportScore(counterId: string): void {
    const { board, scoreEvent } = state.getState();
    const { name, score } = requireCounter(requireBoard({ board }), counterId);
    playHaptic(
      context,
      scoreEvent?.isClamped ? 'scoreClamped' : 'scoreChanged',
    );
    services.screenReader.announceText(`${name} ${formatScore(score)}`);
  }

  function tapCounter(counterId: string, delta: 1 | -1): boolean {
    return changeScore(
      { counterId, kind: 'tap', getRequestedDelta: () => delta },
      () => tapCounter(counterId, delta),
    );
  }

  function applyKeypadEntry(entry: KeypadEntry): boolean {
    const { counterId, mode, amount, round } = entry;
    const getCurrentValue = (score: number) =>
      round === undefined
        ? score
        : selectCounterRoundScore(connection, counterId, round);
    return changeScore({
      counterId,
      kind: 'keypad',
      round,
      getRequestedDelta: (score) =>
        getKeypadDelta(mode, amount, getCurrentValue(score)),
    });
  }

  function resetCounter(counterId: string): boolean {
    return changeScore({
      counterId,
      kind: 'reset',
      getRequestedDelta: (score, { group }) => group.initialScore - score,
    });
  }

  return { tapCounter, applyKeypadEntry, resetCounter };
}
