import type { ScreenReader } from '@fivebar/shared-services';
import { AccessibilityInfo } from 'react-native';

export const screenReader: ScreenReader = {
  announceText(text) {
    AccessibilityInfo.announceForAccessibility(text);
  },
};
