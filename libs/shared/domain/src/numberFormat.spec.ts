import { formatCount, formatDelta, formatNumber } from './numberFormat';

test.each([
  [-999_999, '−999,999'],
  [1250, '1,250'],
  [-0, '0'],
])('formatNumber(%i) is %s', (score, expectedText) => {
  expect(formatNumber(score)).toBe(expectedText);
});

test.each([
  [5, '+5'],
  [-5, '−5'],
  [0, '0'],
])('formatDelta(%i) is %s', (delta, expectedText) => {
  expect(formatDelta(delta)).toBe(expectedText);
});

test.each([
  [0, '0 counters'],
  [1, '1 counter'],
])('formatCount(%i) is %s', (count, expectedText) => {
  expect(formatCount(count, 'counter')).toBe(expectedText);
});
