import type { BoardCounter } from '@fivebar/shared-store';
import { useEffect, useEffectEvent, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { getSlotOffset } from '../layout/dragGeometry';
import type { GridLayout } from '../layout/gridLayout';

/** Scrolls an added or restored counter's card to the middle of the viewport. */
export function useScrollToNewCounter(
  counters: readonly BoardCounter[],
  grid: GridLayout,
  scrollRef: AnimatedRef<Animated.ScrollView>,
): void {
  const previousCountersRef = useRef(counters);

  const scrollToIndex = useEffectEvent((index: number) => {
    const margin = (grid.viewportHeight - grid.card.height) / 2;
    const y = Math.max(0, getSlotOffset(grid, index).y - margin);
    scrollRef.current?.scrollTo({ y });
  });

  useEffect(() => {
    const previousIds = new Set(
      previousCountersRef.current.map(({ id }) => id),
    );
    previousCountersRef.current = counters;
    const newIndex = counters.findIndex(({ id }) => !previousIds.has(id));
    if (newIndex !== -1) scrollToIndex(newIndex);
  }, [counters]);
}
