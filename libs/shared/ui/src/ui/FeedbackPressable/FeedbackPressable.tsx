import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styles } from './FeedbackPressable.styles';

interface FeedbackPressableProps extends Omit<
  PressableProps,
  'style' | 'disabled'
> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled. */
export function FeedbackPressable({
  isDisabled = false,
  style,
  ...pressableProps
}: FeedbackPressableProps) {
  // A busy control ignores presses, but its activity indicator must stay legible.
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
    />
  );
}
