import {
  getSortedCounterIds,
  requireBoard,
  useAppStore,
  useBoard,
} from '@fivebar/shared-store';
import { useEffect, useState } from 'react';

const DOUBLE_PRESS_WINDOW_MS = 350;

/** Visits each counter once: from firstCounterId on, in the board's order at mount, wrapping. */
export function useCounterSequence(firstCounterId: string) {
  const { state } = useAppStore();
  const [counterIds] = useState(() => {
    const sortedIds = getSortedCounterIds(requireBoard(state.getState()));
    const firstIndex = sortedIds.indexOf(firstCounterId);
    if (firstIndex === -1) return [];
    return [...sortedIds.slice(firstIndex), ...sortedIds.slice(0, firstIndex)];
  });
  const [index, setIndex] = useState(0);
  const [skippableIndex, setSkippableIndex] = useState(0);
  const counter = useBoard(({ counters }) =>
    counters.find(({ id }) => id === counterIds[index]),
  );

  // Skip takes the position of "Apply & next", so a double press would otherwise reach it.
  useEffect(() => {
    if (index === 0) return;
    const timer = setTimeout(
      () => setSkippableIndex(index),
      DOUBLE_PRESS_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, [index]);

  return {
    counter,
    index,
    counterCount: counterIds.length,
    hasNext: index + 1 < counterIds.length,
    canSkip: skippableIndex === index,
    selectNext: () => setIndex(index + 1),
  };
}
