import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@fivebar/shared-theme';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = {
  duration: durations.long,
  easing: Easing.out(Easing.cubic),
};

/** Slides a sheet in on mount and tracks the downward swipe that calls onSwipeDown. */
export function useSheetPosition(
  onSwipeDown: () => void,
  staysOpenAfterSwipe: boolean,
) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const swipeGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      'worklet';
      const isSwipeComplete =
        !canceled &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      const isClosing = isSwipeComplete && !staysOpenAfterSwipe;
      offset.set(withTiming(isClosing ? height : 0, SLIDE_TIMING));
      if (isSwipeComplete) scheduleOnRN(onSwipeDown);
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return { swipeGesture, positionStyle };
}
