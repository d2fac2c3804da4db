import { formatCount, hasReachedTarget } from '@fivebar/shared-domain';
import type { Board } from '@fivebar/shared-store';
import { formatInlineScore } from '@fivebar/shared-ui';

const MAX_NAMED_COUNTER_COUNT = 2;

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
  return `${subject} reached ${formatInlineScore(group.targetScore)}`;
}
