import type { BoardCounter } from '@fivebar/shared-store';
import { memo } from 'react';
import Animated from 'react-native-reanimated';
import type { DragController } from '../../hooks/useGridDrag';
import { useSlotStyle } from '../../hooks/useSlotStyle';
import type { GridLayout } from '../../layout/gridLayout';
import { CounterCard } from '../CounterCard/CounterCard';
import { DragHandle } from '../DragHandle/DragHandle';
import { styles } from './CardSlot.styles';

interface CardSlotProps {
  counter: BoardCounter;
  index: number;
  grid: GridLayout;
  isDraggable: boolean;
  dragController: DragController;
}

export const CardSlot = memo(function CardSlot({
  counter,
  index,
  grid,
  isDraggable,
  dragController,
}: CardSlotProps) {
  const slotStyle = useSlotStyle(counter.id, index, grid, dragController);
  return (
    <Animated.View
      testID={`slot-${counter.name}`}
      style={[styles.slot, slotStyle]}
    >
      <CounterCard
        counter={counter}
        layout={grid.card}
        handle={
          isDraggable && (
            <DragHandle
              counter={counter}
              grid={grid}
              dragController={dragController}
            />
          )
        }
      />
    </Animated.View>
  );
});
