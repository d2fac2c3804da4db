import { formatIsoDate, formatRelativeTime } from './dateFormat';

const getLocalTimeMs = (isoText) => new Date(isoText).getTime();

test.each([
  ['2027-01-10T21:41:30', 'just now'],
  ['2027-01-10T21:41:00', '1 minute ago'],
  ['2027-01-10T18:30:00', '3 hours ago'],
  ['2027-01-09T08:00:00', 'yesterday'],
  ['2026-12-28T08:00:00', 'Dec 28, 2026'],
  ['2027-02-01T08:00:00', 'Feb 1, 2027'],
])(
  'formatRelativeTime at 21:42 on 10 January shows %s as %s',
  (time, expected) => {
    const nowMs = getLocalTimeMs('2027-01-10T21:42:00');
    expect(formatRelativeTime(getLocalTimeMs(time), nowMs)).toBe(expected);
  },
);

test('formatIsoDate uses the local date late in the evening west of Greenwich', () => {
  expect(formatIsoDate(Date.UTC(2027, 0, 11, 7, 30))).toBe('2027-01-10');
});
