import { formatTime } from '@fivebar/shared-domain';
import { formatChangeDetail } from './changeDetail';

const CHANGE = {
  groupId: 'rummy',
  sequence: 1,
  counterId: 'ana',
  kind: 'tap',
  delta: 1,
  scoreAfter: 1,
  round: 3,
  entryRound: 3,
  changedAt: 0,
} as const;
const TIME = formatTime(CHANGE.changedAt);

test('shows only the time when rounds are not tracked', () => {
  expect(formatChangeDetail(CHANGE, false)).toBe(TIME);
});

test('names the round when rounds are tracked', () => {
  expect(formatChangeDetail(CHANGE, true)).toBe(`${TIME} · Round 3`);
});

test('marks a change to an earlier round as a correction', () => {
  expect(formatChangeDetail({ ...CHANGE, round: 1 }, true)).toBe(
    `${TIME} · Round 1 corrected`,
  );
});

test('marks a reset', () => {
  expect(formatChangeDetail({ ...CHANGE, kind: 'reset' }, false)).toBe(
    `${TIME} · Reset`,
  );
});
