import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useThemedStyles } from '@fivebar/shared-theme';
import { closeOpenRow, useExclusiveSwipe } from '../../hooks/useExclusiveSwipe';
import { useSwipeHint } from '../../hooks/useSwipeHint';
import { isRightToLeft } from '../../layoutDirection';
import { ActionTiles, type RowAction } from './ActionTiles';
import { ACTION_SLOT_WIDTH, createStyles } from './SwipeableRow.styles';

interface SwipeableRowProps {
  actions: readonly RowAction[];
  onPress: () => void;
  onLongPress?: () => void;
  /** Briefly reveals the last action, once. */
  hasSwipeHint?: boolean;
  /** The layout of children inside the row's card. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The text of children is the row's accessible name, so voice control can use what is shown. */
export function SwipeableRow({
  actions,
  onPress,
  onLongPress,
  hasSwipeHint = false,
  style,
  children,
}: SwipeableRowProps) {
  const styles = useThemedStyles(createStyles);
  const { rowRef, isRevealed, handleOpen, handleClose } = useExclusiveSwipe();
  const { hintOffset, hintStyle } = useSwipeHint(hasSwipeHint);

  // The width is measured when a swipe starts, before the tiles mount.
  const actionsLayout = { width: actions.length * ACTION_SLOT_WIDTH };
  const renderActions = (progress: SharedValue<number>) => (
    <View style={actionsLayout}>
      {(isRevealed || hasSwipeHint) && (
        <ActionTiles
          actions={actions}
          isRevealed={isRevealed}
          progress={progress}
          hintOffset={hintOffset}
        />
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      renderLeftActions={isRightToLeft() ? renderActions : undefined}
      renderRightActions={isRightToLeft() ? undefined : renderActions}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={handleClose}
      containerStyle={styles.container}
    >
      <Animated.View style={hintStyle}>
        <Pressable
          role="button"
          // TalkBack presses at (0, 0), which this Pressable counts as outside without hitSlop.
          hitSlop={1}
          accessibilityActions={actions.map((action) => ({
            name: action.label,
            label: action.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find((action) => action.label === nativeEvent.actionName)
              ?.onPress()
          }
          onPress={() => {
            closeOpenRow();
            onPress();
          }}
          onLongPress={onLongPress && (() => onLongPress())}
          style={({ pressed }) => [
            styles.card,
            style,
            pressed && styles.pressedCard,
          ]}
        >
          {children}
        </Pressable>
      </Animated.View>
    </ReanimatedSwipeable>
  );
}
