import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '@fivebar/shared-theme';
import { isRightToLeft } from '../layoutDirection';

const HINT_DISTANCE = 84;
const HINT_PAUSE_MS = 600;
const HINT_TIMING = { duration: durations.long };

/** Moves a row aside and back when isEnabled becomes true. Reduce Motion skips the animation. */
export function useSwipeHint(isEnabled: boolean) {
  const hintOffset = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled) return;
    const distance = isRightToLeft() ? HINT_DISTANCE : -HINT_DISTANCE;
    hintOffset.set(
      withSequence(
        withDelay(HINT_PAUSE_MS, withTiming(distance, HINT_TIMING)),
        withDelay(HINT_PAUSE_MS, withTiming(0, HINT_TIMING)),
      ),
    );
    return () => hintOffset.set(0);
  }, [hintOffset, isEnabled]);

  const hintStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hintOffset.get() }],
  }));

  return { hintOffset, hintStyle };
}
