import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useThemedStyles } from '@fivebar/shared-theme';
import { closeOpenRow } from '../../hooks/useExclusiveSwipe';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon, type IconName } from '../Icon/Icon';
import { Typography } from '../Typography/Typography';
import { createStyles } from './SwipeableRow.styles';

export interface RowAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionTilesProps {
  actions: readonly RowAction[];
  isRevealed: boolean;
  progress: SharedValue<number>;
  hintOffset: SharedValue<number>;
}

export function ActionTiles({
  actions,
  isRevealed,
  progress,
  hintOffset,
}: ActionTilesProps) {
  const styles = useThemedStyles(createStyles);
  // At rest, the tiles' antialiased corners would show around the row's.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 || hintOffset.get() !== 0 ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden={!isRevealed}
      style={[styles.tiles, visibilityStyle]}
    >
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const tone = isDestructive ? 'onDanger' : 'default';
        return (
          <FeedbackPressable
            key={label}
            aria-label={label}
            tabIndex={isRevealed ? 0 : -1}
            onPress={() => {
              closeOpenRow();
              onPress();
            }}
            style={[styles.tile, isDestructive && styles.destructiveTile]}
          >
            <Icon name={icon} tone={tone} />
            <Typography
              fontSize={14}
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Typography>
          </FeedbackPressable>
        );
      })}
    </Animated.View>
  );
}
