import { formatScore } from '@fivebar/shared-domain';
import { isolateLeftToRight } from '@fivebar/shared-ui';

/** Formats a score for use inside a sentence, in either layout direction. */
export function formatInlineScore(score: number): string {
  return isolateLeftToRight(formatScore(score));
}
