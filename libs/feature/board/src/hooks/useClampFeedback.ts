import { durations } from '@fivebar/shared-theme';
import {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useScoreEventListener } from './useScoreEventListener';

const SHAKE_DISTANCE = 8;
const SHAKE_CYCLE_COUNT = 3;
const FLASH_OPACITY = 0.15;
// The hook picks the flash itself under Reduce Motion, so Reanimated must not skip the timing.
const TIMING = {
  duration: 2 * durations.medium,
  reduceMotion: ReduceMotion.Never,
};

/** When the counter's score is clamped, shakes its card or, under Reduce Motion, flashes its score. */
export function useClampFeedback(counterId: string) {
  const isMotionReduced = useReducedMotion();
  const remainingRatio = useSharedValue(0);

  useScoreEventListener(counterId, ({ isClamped }) => {
    if (!isClamped) return;
    remainingRatio.set(1);
    remainingRatio.set(withTiming(0, TIMING));
  });

  const shakeStyle = useAnimatedStyle(() => {
    const ratio = isMotionReduced ? 0 : remainingRatio.get();
    const wave = Math.sin(ratio * SHAKE_CYCLE_COUNT * 2 * Math.PI);
    return { transform: [{ translateX: wave * ratio * SHAKE_DISTANCE }] };
  });
  const flashStyle = useAnimatedStyle(() => {
    const ratio = isMotionReduced ? remainingRatio.get() : 0;
    return { opacity: interpolate(ratio, [0, 1], [1, FLASH_OPACITY]) };
  });

  return { shakeStyle, flashStyle };
}
