import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon, type IconName } from '../Icon/Icon';
import { Typography } from '../Typography/Typography';
import { createStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to label. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** A small chip is drawn shorter than its touch target. */
  size?: 'regular' | 'small';
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn in place of label. */
  children?: ReactNode;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  size = 'regular',
  isSelected,
  isDisabled,
  style,
  children,
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const tone = isSelected ? 'onAccent' : 'default';
  const isSmall = size === 'small';
  return (
    <FeedbackPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          isSmall && styles.small,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={isSmall ? 16 : 20} tone={tone} />}
        {children ?? (
          <Typography
            variant={isSmall ? 'caption' : 'button'}
            weight={isSmall ? 'medium' : 'semibold'}
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {label}
          </Typography>
        )}
      </View>
    </FeedbackPressable>
  );
}
