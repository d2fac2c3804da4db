import { selectCounterRoundScore } from '@fivebar/shared-data-access';
import {
  applyDelta,
  formatNumber,
  getKeypadDelta,
  type KeypadMode,
  type ScoreChangeKind,
} from '@fivebar/shared-domain';
import { requireBoard, requireCounter } from '../board';
import { commitWrite, reportWriteFailure } from '../commitWrite';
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
  requestedDelta: number;
  round?: number;
}

export function createScoreActions(context: StoreContext) {
  const { connection, services, state } = context;

  function changeScore(request: ScoreRequest, onRetry?: () => void): boolean {
    const { counterId, kind, requestedDelta } = request;
    const board = requireBoard(state.getState());
    const { group, latestChange } = board;
    const counter = requireCounter(board, counterId);
    const { score, delta, isClamped } = applyDelta(
      counter.score,
      requestedDelta,
    );
    const scoreEvent = {
      counterId,
      isTap: kind === 'tap',
      isClamped,
      runningDelta: 0,
    };

    const writeChange = () => {
      const stored = writeScoreChange(context, latestChange, {
        groupId: group.id,
        sequence: (latestChange?.sequence ?? 0) + 1,
        counterId,
        kind,
        delta,
        scoreAfter: score,
        round: request.round ?? group.currentRound,
        entryRound: group.currentRound,
        changedAt: services.clock.getTimeMs(),
      });
      const runningDelta = scoreEvent.isTap ? stored.mergedDelta : 0;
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
    };

    if (delta === 0) state.setState({ scoreEvent });
    else if (!commitWrite(context, writeChange, onRetry)) return false;

    if (isClamped) playHaptic(context, 'scoreClamped');
    else if (delta !== 0) playHaptic(context, 'scoreChanged');
    services.screenReader.announceText(
      `${counter.name} ${formatNumber(score)}`,
    );
    return true;
  }

  function tapCounter(counterId: string, delta: 1 | -1): boolean {
    return changeScore({ counterId, kind: 'tap', requestedDelta: delta }, () =>
      tapCounter(counterId, delta),
    );
  }

  function applyKeypadEntry(entry: KeypadEntry): boolean {
    const { counterId, mode, amount, round } = entry;
    const board = requireBoard(state.getState());
    let currentValue = requireCounter(board, counterId).score;
    if (round !== undefined) {
      try {
        currentValue = selectCounterRoundScore(connection, counterId, round);
      } catch (error) {
        reportWriteFailure(context, error);
        return false;
      }
    }
    const requestedDelta = getKeypadDelta(mode, amount, currentValue);
    return changeScore({ counterId, kind: 'keypad', requestedDelta, round });
  }

  function resetCounter(counterId: string): boolean {
    const board = requireBoard(state.getState());
    const { score } = requireCounter(board, counterId);
    const requestedDelta = board.group.initialScore - score;
    return changeScore({ counterId, kind: 'reset', requestedDelta });
  }

  return { tapCounter, applyKeypadEntry, resetCounter };
}
