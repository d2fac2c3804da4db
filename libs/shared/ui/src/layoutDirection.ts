import { formatNumber } from '@fivebar/shared-domain';
import { I18nManager } from 'react-native';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

// The direction is fixed until the app restarts.
const layoutConstants = I18nManager.getConstants();

export function isRightToLeft(): boolean {
  return layoutConstants.isRTL;
}

/** Keeps a sign left of its digits in a right-to-left layout. Otherwise returns text unchanged. */
export function isolateLeftToRight(text: string): string {
  return isRightToLeft()
    ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}

/** Formats a score for use inside a sentence, in either layout direction. */
export function formatInlineScore(score: number): string {
  return isolateLeftToRight(formatNumber(score));
}
