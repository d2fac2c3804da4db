import type { BoardCounter } from '@fivebar/shared-store';
import { isRightToLeft } from '@fivebar/shared-ui';
import { usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getDraggedOffset,
  getNearestIndex,
  getSlotOffset,
} from '../layout/dragGeometry';
import type { GridLayout } from '../layout/gridLayout';
import type { DragController } from './useGridDrag';

/** Returns the gesture of a card's handle. It activates at once, before the scroll view can. */
export function useDragGesture(
  counter: BoardCounter,
  grid: GridLayout,
  dragController: DragController,
) {
  const { drag, scrollOffset, onDragStart, onDragEnd } = dragController;
  const counterId = counter.id;
  const xSign = isRightToLeft() ? -1 : 1;

  return usePanGesture({
    testID: `drag-${counter.name}`,
    minDistance: 0,
    onActivate: () => {
      'worklet';
      // A second finger on another handle is ignored.
      if (drag.get()) return;
      const { x, y } = getSlotOffset(grid, counter.position);
      drag.set({
        counterId,
        origin: { x, y: y - scrollOffset.get() },
        translation: { x: 0, y: 0 },
      });
      scheduleOnRN(onDragStart, counterId);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const current = drag.get();
      if (current?.counterId !== counterId) return;
      const translation = { x: xSign * translationX, y: translationY };
      drag.set({ ...current, translation });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const current = drag.get();
      if (current?.counterId !== counterId) return;
      const offset = getDraggedOffset(grid, current, scrollOffset.get());
      const toIndex = canceled
        ? counter.position
        : getNearestIndex(grid, offset);
      drag.set(null);
      scheduleOnRN(onDragEnd, counter, toIndex);
    },
  });
}
