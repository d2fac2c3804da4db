import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { useToneColor, type Tone } from '../../hooks/useToneColor';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon, type IconName } from '../Icon/Icon';
import { Typography } from '../Typography/Typography';
import { createStyles } from './PillButton.styles';

const TONES_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'default',
  danger: 'onDanger',
  text: 'default',
  dangerText: 'danger',
} satisfies Record<string, Tone>;

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to label. */
  accessibilityLabel?: string;
  variant?: keyof typeof TONES_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  maxFontSizeMultiplier = 1.5,
  style,
}: PillButtonProps) {
  const styles = useThemedStyles(createStyles);
  const color = useToneColor(TONES_BY_VARIANT[variant]);
  return (
    <FeedbackPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <Typography
        variant="button"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </FeedbackPressable>
  );
}
