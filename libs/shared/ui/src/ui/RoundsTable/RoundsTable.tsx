import { useRef, useState, type ComponentRef } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThemedStyles } from '@fivebar/shared-theme';
import { isRightToLeft } from '../../layoutDirection';
import {
  LabelCell,
  NameCell,
  ScoreCell,
  TotalCell,
  type CellPressHandler,
} from './RoundsCells';
import { createStyles } from './RoundsTable.styles';
import type { RoundsColumn } from './roundsTableModel';
import { useRenderRange } from './useRenderRange';
import { useRoundsLayout } from './useRoundsLayout';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface RoundsTableProps {
  columns: readonly RoundsColumn[];
  onPressCell?: CellPressHandler;
}

/** contentOffset.x is measured from the left edge in both layout directions. */
function getOffsetFromStart({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return isRightToLeft()
    ? contentSize.width - layoutMeasurement.width - contentOffset.x
    : contentOffset.x;
}

/**
 * A virtualized table that scrolls both ways, with names, round numbers and totals pinned.
 * It scrolls to the last round on mount and when a round is added.
 */
export function RoundsTable({ columns, onPressCell }: RoundsTableProps) {
  const styles = useThemedStyles(createStyles);
  const windowSize = useWindowDimensions();
  const { rows, rowHeight, columnWidth, labelWidth } = useRoundsLayout(columns);
  const [bodyHeight, setBodyHeight] = useState<number>();
  const rowRange = useRenderRange(
    rows,
    rowHeight,
    bodyHeight ?? windowSize.height,
  );
  const columnRange = useRenderRange(columns, columnWidth, windowSize.width);

  const bodyOffset = useSharedValue(0);
  const setRowOffset = rowRange.setScrollOffset;
  const handleBodyScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    bodyOffset.set(contentOffset.y);
    scheduleOnRN(setRowOffset, contentOffset.y);
  });
  const labelsTransform = useAnimatedStyle(() => ({
    transform: [{ translateY: -bodyOffset.get() }],
  }));

  const bodyRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledRowCount = useRef(0);
  function scrollToNewRound() {
    if (rows.length > scrolledRowCount.current) {
      bodyRef.current?.scrollToEnd({ animated: false });
    }
    scrolledRowCount.current = rows.length;
  }

  const rowSize = { height: rowHeight };
  const rowPadding = {
    paddingTop: rowRange.leadingPadding,
    paddingBottom: rowRange.trailingPadding,
  };
  const columnPadding = {
    paddingStart: columnRange.leadingPadding,
    paddingEnd: columnRange.trailingPadding,
  };

  return (
    <View style={styles.panel}>
      <View>
        <View style={[styles.row, styles.cornerCell]} />
        <View style={[styles.labelViewport, { height: bodyHeight }]}>
          <Animated.View
            testID="round-labels"
            style={[styles.labels, rowPadding, labelsTransform]}
          >
            {rowRange.renderedItems.map((row) => (
              <View key={row} style={[styles.row, rowSize]}>
                <LabelCell row={row} width={labelWidth} />
              </View>
            ))}
          </Animated.View>
        </View>
        <View style={[styles.totalRow, rowSize]}>
          <LabelCell row="total" width={labelWidth} />
        </View>
      </View>

      <ScrollView
        horizontal
        persistentScrollbar
        testID="rounds-columns"
        bounces={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          columnRange.setScrollOffset(getOffsetFromStart(nativeEvent))
        }
        contentContainerStyle={styles.horizontalContent}
      >
        <View style={[styles.row, columnPadding]}>
          {columnRange.renderedItems.map((column) => (
            <NameCell key={column.id} column={column} width={columnWidth} />
          ))}
        </View>
        <Animated.ScrollView
          ref={bodyRef}
          testID="rounds-rows"
          tabIndex={0}
          bounces={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={handleBodyScroll}
          onLayout={({ nativeEvent }) =>
            setBodyHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={scrollToNewRound}
        >
          <View style={rowPadding}>
            {rowRange.renderedItems.map((row) => (
              <View key={row} style={[styles.row, rowSize, columnPadding]}>
                {columnRange.renderedItems.map((column) => (
                  <ScoreCell
                    key={column.id}
                    column={column}
                    row={row}
                    width={columnWidth}
                    onPress={onPressCell}
                  />
                ))}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
        <View style={[styles.totalRow, rowSize, columnPadding]}>
          {columnRange.renderedItems.map((column) => (
            <TotalCell key={column.id} column={column} width={columnWidth} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
