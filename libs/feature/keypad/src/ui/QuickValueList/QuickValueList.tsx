import { formatNumber, moveItem } from '@fivebar/shared-domain';
import { useActions } from '@fivebar/shared-store';
import { spacing } from '@fivebar/shared-theme';
import {
  announceMessage,
  BottomInsetSpacer,
  layoutStyles,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { QuickValueRow } from '../QuickValueRow/QuickValueRow';

interface QuickValueListProps {
  quickValues: readonly number[];
}

export function QuickValueList({ quickValues }: QuickValueListProps) {
  const actions = useActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dropped order by itself, so a failed save must remount it.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  function moveValue(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    if (actions.saveQuickValues(moveItem(quickValues, fromIndex, toIndex))) {
      announceMessage(`Position ${toIndex + 1} of ${quickValues.length}`);
    } else {
      setFailedMoveCount((count) => count + 1);
    }
  }

  function deleteValue(deletedValue: number) {
    const keptValues = quickValues.filter((value) => value !== deletedValue);
    if (actions.saveQuickValues(keptValues)) {
      announceMessage(`Deleted ${formatNumber(deletedValue)}`);
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.screenContent}
    >
      <Sortable.Grid
        key={failedMoveCount}
        data={[...quickValues]}
        keyExtractor={String}
        rowGap={spacing.sm}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => moveValue(fromIndex, toIndex)}
        renderItem={({ item: value, index }) => (
          <QuickValueRow
            value={value}
            isFirst={index === 0}
            isLast={index === quickValues.length - 1}
            onMove={(offset) => moveValue(index, index + offset)}
            onDelete={() => deleteValue(value)}
          />
        )}
      />
      <BottomInsetSpacer />
    </Animated.ScrollView>
  );
}
