import {
  formatCount,
  formatScore,
  hasReachedTarget,
} from '@fivebar/shared-domain';
import type { Board } from '@fivebar/shared-store';
import { isolateLeftToRight } from '@fivebar/shared-ui';

const MAX_NAMED_COUNTER_COUNT = 2;

export function formatTargetScore(targetScore: number): string {
  return isolateLeftToRight(formatScore(targetScore));
}

/** Says who has reached the target score, or returns null if no counter has. */
export function getTargetMessage(board: Board): string | null {
  const { group, counters, scores } = board;
  if (group.targetScore === null) return null;
  const names = counters
    .filter(({ id, initialScore }) =>
      hasReachedTarget(scores.get(id) ?? initialScore, group),
    )
    .map(({ name }) => name);
  if (names.length === 0) return null;

  const subject =
    names.length <= MAX_NAMED_COUNTER_COUNT
      ? names.join(' and ')
      : formatCount(names.length, 'counter');
  return `${subject} reached ${formatTargetScore(group.targetScore)}`;
}
