import {
  formatNumber,
  getNameLength,
  getWinningDirection,
  MAX_COUNTER_NAME_LENGTH,
  rankCounters,
} from '@fivebar/shared-domain';
import type { GroupSummary } from '@fivebar/shared-store';
import { formatInlineScore } from '@fivebar/shared-ui';

export function getLeaderText(group: GroupSummary): string {
  const leaders = rankCounters(
    group.counters,
    getWinningDirection(group),
  ).filter(({ rank }) => rank === 1);
  const [firstLeader, secondLeader] = leaders;
  if (!firstLeader) return 'Nobody here yet';

  const score = formatInlineScore(firstLeader.score);
  if (group.counters.length === 1) return `${firstLeader.name} is at ${score}`;
  if (!secondLeader) return `${firstLeader.name} leads with ${score}`;
  if (leaders.length === group.counters.length) return `Tied at ${score}`;

  // A pair is named only if it is no longer than a single name can be.
  const names = `${firstLeader.name} and ${secondLeader.name}`;
  return leaders.length === 2 && getNameLength(names) <= MAX_COUNTER_NAME_LENGTH
    ? `${names} lead with ${score}`
    : `${formatNumber(leaders.length)}-way tie at ${score}`;
}
