import { durations } from '@fivebar/shared-theme';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SPIN_TIMING = {
  duration: 3500,
  easing: Easing.bezier(0.2, 0.45, 0.15, 1),
};
const FADE_TIMING = {
  duration: durations.medium,
  reduceMotion: ReduceMotion.Never,
};

/**
 * Turns the wheel to each new landingRotation on the UI thread, then calls onStop. With Reduce
 * Motion, the wheel fades out and back in at that rotation. Unmounting cancels without onStop.
 */
export function useSpinAnimation(
  landingRotation: number | null,
  onStop: () => void,
) {
  const isMotionReduced = useReducedMotion();
  const rotation = useSharedValue(0);
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (landingRotation === null) return;
    const reportStop = (isFinished?: boolean) => {
      'worklet';
      if (isFinished) scheduleOnRN(onStop);
    };

    if (isMotionReduced) {
      opacity.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(0, FADE_TIMING, () => rotation.set(landingRotation)),
          withTiming(1, FADE_TIMING, reportStop),
        ),
      );
    } else {
      rotation.set(withTiming(landingRotation, SPIN_TIMING, reportStop));
    }
    return () => {
      cancelAnimation(rotation);
      cancelAnimation(opacity);
    };
  }, [isMotionReduced, landingRotation, onStop, opacity, rotation]);

  return useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
}
