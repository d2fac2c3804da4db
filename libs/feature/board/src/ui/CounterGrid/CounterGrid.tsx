import { useAppState, useBoard } from '@fivebar/shared-store';
import { useMemo, useState } from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useArrangement } from '../../hooks/useArrangement';
import { useGridDrag } from '../../hooks/useGridDrag';
import { useScrollToNewCounter } from '../../hooks/useScrollToNewCounter';
import { useViewportSize } from '../../hooks/useViewportSize';
import { getGridLayout, getMountedRange } from '../../layout/gridLayout';
import { CardSlot } from '../CardSlot/CardSlot';
import { styles } from './CounterGrid.styles';

/** All cards have one size, so each is placed by its index and distant ones need not mount. */
export function CounterGrid() {
  const { counters, scoreWidthEm, touchHandlers } = useArrangement();
  const { viewport, onLayout } = useViewportSize();
  const isCompact = useAppState(({ settings }) => settings.compact);
  const isManual = useBoard(({ group }) => group.sortMode === 'manual');
  const counterCount = counters.length;
  const isDraggable = isManual && counterCount > 1;
  const grid = useMemo(
    () => getGridLayout({ viewport, counterCount, isCompact, scoreWidthEm }),
    [viewport, counterCount, isCompact, scoreWidthEm],
  );
  const { scrollRef, draggedId, dragController } = useGridDrag(
    counters,
    grid,
    isDraggable,
  );
  useScrollToNewCounter(counters, grid, scrollRef);
  const [roundedOffset, setRoundedOffset] = useState(0);
  const { startIndex, endIndex } = getMountedRange(grid, roundedOffset);

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    const offset = event.nativeEvent.contentOffset.y;
    // During a drag, auto-scroll sets scrollOffset and is ahead of these events.
    if (draggedId === null) dragController.scrollOffset.set(offset);
    setRoundedOffset(Math.round(offset / grid.rowStride) * grid.rowStride);
  };

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="counter-grid"
      persistentScrollbar
      scrollEnabled={draggedId === null}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={onLayout}
      style={styles.viewport}
    >
      <View
        {...touchHandlers}
        style={[styles.content, { height: grid.contentHeight }]}
      >
        {counters.flatMap((counter, index) => {
          const isInRange = index >= startIndex && index < endIndex;
          if (!isInRange && counter.id !== draggedId) return [];
          return (
            <CardSlot
              key={counter.id}
              counter={counter}
              index={index}
              grid={grid}
              isDraggable={isDraggable}
              dragController={dragController}
            />
          );
        })}
      </View>
    </Animated.ScrollView>
  );
}
