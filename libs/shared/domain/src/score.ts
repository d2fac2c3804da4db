import { MAX_SCORE, MIN_SCORE } from './limits';
import type { ScoringConfig } from './models';

export const KEYPAD_MODES = ['add', 'subtract', 'set'] as const;

export type KeypadMode = (typeof KEYPAD_MODES)[number];

export interface AppliedDelta {
  score: number;
  /** The part of the requested delta that fits within the score limits. */
  delta: number;
  isClamped: boolean;
}

export function applyDelta(
  score: number,
  requestedDelta: number,
): AppliedDelta {
  const requestedScore = score + requestedDelta;
  const clampedScore = Math.min(MAX_SCORE, Math.max(MIN_SCORE, requestedScore));
  return {
    score: clampedScore,
    delta: clampedScore - score,
    isClamped: clampedScore !== requestedScore,
  };
}

/** Returns the delta that a keypad entry requests. currentValue is a score or a round's score. */
export function getKeypadDelta(
  mode: KeypadMode,
  amount: number,
  currentValue: number,
): number {
  switch (mode) {
    case 'add':
      return amount;
    case 'subtract':
      return -amount;
    case 'set':
      return amount - currentValue;
  }
}

/** A target above initialScore is reached by counting up, one below it by counting down. */
export function hasReachedTarget(
  score: number,
  { initialScore, targetScore }: ScoringConfig,
): boolean {
  if (targetScore === null) return false;
  return targetScore > initialScore
    ? score >= targetScore
    : score <= targetScore;
}
