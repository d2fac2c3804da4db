import type { StyleProp, ViewStyle } from 'react-native';
import { sizes, useThemedStyles } from '@fivebar/shared-theme';
import type { Tone } from '../../hooks/useToneColor';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon, type IconName } from '../Icon/Icon';
import { createStyles } from './IconButton.styles';

const FLOATING_ICON_SIZE = 32;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating';
  tone?: Tone;
  color?: string;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  color,
  iconSize = sizes.icon,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  const isFloating = variant === 'floating';
  return (
    <FeedbackPressable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon
        name={icon}
        size={isFloating ? FLOATING_ICON_SIZE : iconSize}
        tone={isFloating ? 'onAccent' : tone}
        color={color}
      />
    </FeedbackPressable>
  );
}
