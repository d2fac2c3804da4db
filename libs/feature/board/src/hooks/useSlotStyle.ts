import { durations } from '@fivebar/shared-theme';
import { isRightToLeft } from '@fivebar/shared-ui';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getSlotOffset } from '../layout/dragGeometry';
import type { GridLayout } from '../layout/gridLayout';
import type { DragController } from './useGridDrag';

const DRAGGED_SCALE = 1.03;
const TIMING = { duration: durations.long };

/** Places a card: under the finger while it is dragged, otherwise in the slot of its index. */
export function useSlotStyle(
  counterId: string,
  initialIndex: number,
  grid: GridLayout,
  { orderedIds, drag, draggedOffset }: DragController,
) {
  const initialOffset = getSlotOffset(grid, initialIndex);
  const x = useSharedValue(initialOffset.x);
  const y = useSharedValue(initialOffset.y);
  const liftRatio = useSharedValue(0);
  const xSign = isRightToLeft() ? -1 : 1;

  useAnimatedReaction(
    () => {
      const index = orderedIds.get().indexOf(counterId);
      const fingerOffset =
        drag.get()?.counterId === counterId ? draggedOffset.get() : null;
      const offset = fingerOffset ?? getSlotOffset(grid, index);
      return { ...offset, index, isDragged: fingerOffset !== null };
    },
    (target, previous) => {
      // A new card mounts before orderedIds has its id.
      if (target.index === -1) return;
      const wasDragged = previous?.isDragged ?? false;
      if (target.isDragged !== wasDragged) {
        liftRatio.set(withTiming(target.isDragged ? 1 : 0, TIMING));
      }
      if (target.x === previous?.x && target.y === previous.y) return;

      // A resize changes the offset but not the index, and applies at once like the card's size.
      const isAnimated =
        previous !== null &&
        !target.isDragged &&
        (wasDragged || target.index !== previous.index);
      x.set(isAnimated ? withTiming(target.x, TIMING) : target.x);
      y.set(isAnimated ? withTiming(target.y, TIMING) : target.y);
    },
  );

  return useAnimatedStyle(() => ({
    zIndex: Math.ceil(liftRatio.get()),
    transform: [
      { translateX: xSign * x.get() },
      { translateY: y.get() },
      { scale: 1 + (DRAGGED_SCALE - 1) * liftRatio.get() },
    ],
  }));
}
