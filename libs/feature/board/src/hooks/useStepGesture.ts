import { durations, opacities } from '@fivebar/shared-theme';
import { useTapGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// A slow press counts as a tap; the library's default limit is 500 ms.
const MAX_PRESS_DURATION_MS = 10 * 60_000;
const MAX_PRESS_DISTANCE = 32;
const PRESSED_SCALE = 0.86;
const RELEASE_TIMING = { duration: durations.short };

/**
 * Returns the tap gesture and the pressed style of − or +. React Native has one touch responder,
 * so with Pressable only one of two simultaneous taps would score. Gestures are independent.
 */
export function useStepGesture(onPress: () => void, testID: string) {
  const pressRatio = useSharedValue(0);

  const tapGesture = useTapGesture({
    testID,
    maxDuration: MAX_PRESS_DURATION_MS,
    maxDistance: MAX_PRESS_DISTANCE,
    onBegin: () => {
      'worklet';
      pressRatio.set(1);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onPress);
    },
    onFinalize: () => {
      'worklet';
      pressRatio.set(withTiming(0, RELEASE_TIMING));
    },
  });

  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressRatio.get(), [0, 1], [1, opacities.pressed]),
    transform: [
      { scale: interpolate(pressRatio.get(), [0, 1], [1, PRESSED_SCALE]) },
    ],
  }));

  return { tapGesture, pressStyle };
}
