import {
  formatScore,
  getWinningDirection,
  rankCounters,
} from '@fivebar/shared-domain';
import type { GroupSummary } from '@fivebar/shared-store';
import { formatInlineScore } from './scoreFormat';

const MAX_NAMED_LEADER_COUNT = 2;

/** Two parts of one sentence, so that a long subject can be truncated without hiding the score. */
export interface LeaderText {
  subject: string;
  predicate: string;
}

export function getLeaderText(group: GroupSummary): LeaderText {
  const leaders = rankCounters(
    group.counters,
    getWinningDirection(group),
  ).filter(({ rank }) => rank === 1);
  const [firstLeader] = leaders;
  if (!firstLeader) return { subject: 'Nobody', predicate: 'here yet' };

  const score = formatInlineScore(firstLeader.score);
  if (leaders.length === 1) {
    const verb = group.counters.length === 1 ? 'is at' : 'leads with';
    return { subject: firstLeader.name, predicate: `${verb} ${score}` };
  }
  if (leaders.length === group.counters.length) {
    return { subject: 'Tied', predicate: `at ${score}` };
  }
  if (leaders.length > MAX_NAMED_LEADER_COUNT) {
    return {
      subject: `${formatScore(leaders.length)}-way tie`,
      predicate: `at ${score}`,
    };
  }
  return {
    subject: leaders.map(({ name }) => name).join(' and '),
    predicate: `lead with ${score}`,
  };
}
