import { formatNumber } from '@fivebar/shared-domain';
import {
  getSortedCounterIds,
  requireBoard,
  useAppStore,
  type Board,
  type BoardCounter,
} from '@fivebar/shared-store';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { getScoreWidthEm } from '../layout/cardLayout';

const REORDER_DEBOUNCE_MS = 700;

/** The values derived from scores that move a card, or its − and +. */
interface Arrangement {
  /** In display order. */
  counters: readonly BoardCounter[];
  /** The width in em of the widest score. */
  scoreWidthEm: number;
}

function getArrangement(board: Board): Arrangement {
  const countersById = new Map(
    board.counters.map((counter) => [counter.id, counter]),
  );
  const scores = Array.from(board.scores.values());
  const extremeScores = [Math.min(0, ...scores), Math.max(0, ...scores)];
  return {
    counters: getSortedCounterIds(board).flatMap(
      (id) => countersById.get(id) ?? [],
    ),
    scoreWidthEm: Math.max(
      ...extremeScores.map((score) => getScoreWidthEm(formatNumber(score))),
    ),
  };
}

function isSameArrangement(first: Arrangement, second: Arrangement): boolean {
  return (
    first.scoreWidthEm === second.scoreWidthEm &&
    first.counters.length === second.counters.length &&
    first.counters.every((counter, index) => counter === second.counters[index])
  );
}

/**
 * Follows the open board. After a tap the arrangement waits for REORDER_DEBOUNCE_MS without
 * taps or touches, so that the next tap hits the same button. Other changes apply at once.
 */
export function useArrangement() {
  const { state } = useAppStore();
  const [arrangement, setArrangement] = useState(() =>
    getArrangement(requireBoard(state.getState())),
  );
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStaleRef = useRef(false);
  // Only touches that began on the grid, whose end events are certain to reach it.
  const touchIdsRef = useRef(new Set<NativeTouchEvent['identifier']>());

  const updateArrangement = useCallback(() => {
    clearTimeout(timerRef.current);
    isStaleRef.current = false;
    const { board } = state.getState();
    if (!board) return;
    const next = getArrangement(board);
    setArrangement((current) =>
      isSameArrangement(current, next) ? current : next,
    );
  }, [state]);

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    if (isStaleRef.current && touchIdsRef.current.size === 0) {
      timerRef.current = setTimeout(updateArrangement, REORDER_DEBOUNCE_MS);
    }
  }, [updateArrangement]);

  useEffect(() => {
    const unsubscribe = state.subscribe(({ board, scoreEvent }, previous) => {
      if (scoreEvent !== previous.scoreEvent && scoreEvent?.isTap) {
        isStaleRef.current = true;
        restartTimer();
      } else if (board !== previous.board) {
        updateArrangement();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timerRef.current);
    };
  }, [state, restartTimer, updateArrangement]);

  const touchHandlers = {
    onTouchStart: ({ nativeEvent }: GestureResponderEvent) => {
      for (const { identifier } of nativeEvent.changedTouches) {
        touchIdsRef.current.add(identifier);
      }
      restartTimer();
    },
    onTouchEnd: ({ nativeEvent }: GestureResponderEvent) => {
      for (const { identifier } of nativeEvent.changedTouches) {
        touchIdsRef.current.delete(identifier);
      }
      restartTimer();
    },
    onTouchCancel: () => {
      touchIdsRef.current.clear();
      restartTimer();
    },
  };

  return { ...arrangement, touchHandlers };
}
