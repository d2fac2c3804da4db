import { useActions, type BoardCounter } from '@fivebar/shared-store';
import { useEffect, useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  getAutoScrollSpeed,
  getDraggedOffset,
  getNearestIndex,
  type DragMotion,
  type Offset,
} from '../layout/dragGeometry';
import type { GridLayout } from '../layout/gridLayout';

interface Drag extends DragMotion {
  counterId: string;
}

export interface DragController {
  /** The counter ids in display order, which a drag changes before the store does. */
  orderedIds: SharedValue<string[]>;
  scrollOffset: SharedValue<number>;
  drag: SharedValue<Drag | null>;
  draggedOffset: DerivedValue<Offset | null>;
  onDragStart: (counterId: string) => void;
  onDragEnd: (counter: BoardCounter, toIndex: number) => void;
}

/** Reorders and auto-scrolls on the UI thread during a drag, and stores the order on the drop. */
export function useGridDrag(
  counters: readonly BoardCounter[],
  grid: GridLayout,
  isDraggable: boolean,
) {
  const { moveCounter } = useActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const orderedIds = useSharedValue(counters.map(({ id }) => id));
  const scrollOffset = useSharedValue(0);
  const drag = useSharedValue<Drag | null>(null);

  // Also runs after a drop, which puts the card back if the move was not stored.
  useEffect(() => {
    if (draggedId === null) orderedIds.set(counters.map(({ id }) => id));
  }, [counters, draggedId, orderedIds]);

  // A second finger can remove the handles during a drag, and then the gesture reports no end.
  useEffect(() => {
    if (!isDraggable) return;
    return () => {
      drag.set(null);
      setDraggedId(null);
    };
  }, [isDraggable, drag]);

  const draggedOffset = useDerivedValue(() => {
    const current = drag.get();
    return current && getDraggedOffset(grid, current, scrollOffset.get());
  });

  useAnimatedReaction(
    () => {
      const offset = draggedOffset.get();
      return offset && getNearestIndex(grid, offset);
    },
    (toIndex) => {
      const counterId = drag.get()?.counterId;
      if (toIndex === null || counterId === undefined) return;
      if (orderedIds.get()[toIndex] === counterId) return;
      const ids = orderedIds.get().filter((id) => id !== counterId);
      ids.splice(toIndex, 0, counterId);
      orderedIds.set(ids);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (!current) return;
    const { origin, translation } = current;
    const fingerY = origin.y + translation.y + grid.card.header.height / 2;
    const speed = getAutoScrollSpeed(grid, fingerY, translation.y);
    if (speed === 0) return;
    const maxOffset = Math.max(0, grid.contentHeight - grid.viewportHeight);
    const distance = speed * (timeSincePreviousFrame ?? 0);
    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  }, false);

  useEffect(() => {
    autoScroll.setActive(draggedId !== null);
  }, [autoScroll, draggedId]);

  const dragController = useMemo<DragController>(
    () => ({
      orderedIds,
      scrollOffset,
      drag,
      draggedOffset,
      onDragStart: setDraggedId,
      onDragEnd: ({ id, position }, toIndex) => {
        if (toIndex !== position) moveCounter(id, toIndex);
        setDraggedId(null);
      },
    }),
    [orderedIds, scrollOffset, drag, draggedOffset, moveCounter],
  );

  return { scrollRef, draggedId, dragController };
}
