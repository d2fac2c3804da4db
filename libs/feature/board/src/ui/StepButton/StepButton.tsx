import { useActions, type BoardCounter } from '@fivebar/shared-store';
import { durations, opacities } from '@fivebar/shared-theme';
import { Icon, useCounterColors } from '@fivebar/shared-ui';
import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { CardLayout } from '../../layout/cardLayout';
import { styles } from './StepButton.styles';

const PRESSED_SCALE = 0.86;

interface StepButtonProps {
  counter: BoardCounter;
  delta: 1 | -1;
  layout: CardLayout;
}

/** − or +. Its pressed look is an animated style, so a press does not render it. */
export function StepButton({ counter, delta, layout }: StepButtonProps) {
  const { tapCounter } = useActions();
  const { foregroundColor, tintColor } = useCounterColors(counter.colorHex);
  const pressRatio = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressRatio.get(), [0, 1], [1, opacities.pressed]),
    transform: [
      { scale: interpolate(pressRatio.get(), [0, 1], [1, PRESSED_SCALE]) },
    ],
  }));
  const size = layout.stepCircleSize;
  const circleStyle = { width: size, height: size, backgroundColor: tintColor };

  return (
    <Pressable
      role="button"
      aria-label={
        delta > 0
          ? `Add 1 to ${counter.name}`
          : `Subtract 1 from ${counter.name}`
      }
      onPress={() => tapCounter(counter.id, delta)}
      onPressIn={() => pressRatio.set(1)}
      onPressOut={() =>
        pressRatio.set(withTiming(0, { duration: durations.short }))
      }
      style={[styles.button, layout.stepArea]}
    >
      <Animated.View style={[styles.circle, circleStyle, pressStyle]}>
        <Icon
          name={delta > 0 ? 'plus' : 'minus'}
          size={Math.max(22, Math.round(size / 2))}
          color={foregroundColor}
        />
      </Animated.View>
    </Pressable>
  );
}
