import type { HapticEvent, Haptics } from '@fivebar/shared-services';
import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES: Record<HapticEvent, keyof typeof HapticFeedbackTypes> = {
  scoreChanged: 'impactLight',
  scoreClamped: 'notificationWarning',
  wheelStopped: 'notificationSuccess',
};

export const haptics: Haptics = {
  playHaptic(event) {
    trigger(FEEDBACK_TYPES[event]);
  },
};
