import { getBarLength, getBarPath, getChartScale } from './chartGeometry';

// 300 points between the two 3-point edge insets.
const CHART_WIDTH = 306;

function getBarLengths(scores) {
  const scale = getChartScale(scores, CHART_WIDTH);
  return scores.map((score) => getBarLength(score, scale));
}

test('bars are proportional to scores and the longest fills the chart', () => {
  expect(getBarLengths([100, 50, 10])).toEqual([300, 150, 30]);
});

test('a negative score has a bar of negative length', () => {
  expect(getBarLengths([20, -10])).toEqual([200, -100]);
});

test.each([
  { scores: [20, 10], expectedZeroX: 3 },
  { scores: [20, -10], expectedZeroX: 103 },
  { scores: [-20, -10], expectedZeroX: 303 },
  { scores: [0, 0], expectedZeroX: 3 },
])(
  'the zero line of $scores is at x=$expectedZeroX',
  ({ scores, expectedZeroX }) => {
    expect(getChartScale(scores, CHART_WIDTH).zeroX).toBe(expectedZeroX);
  },
);

test('a score of 1 beside 999,999 has a visible bar', () => {
  expect(getBarLengths([999_999, 1])[1]).toBe(3);
});

test('getBarPath rounds the left end of a negative bar', () => {
  expect(getBarPath({ zeroX: 100, length: -60, top: 0, bottom: 30 })).toBe(
    'M100 0H50Q40 0 40 10V20Q40 30 50 30H100Z',
  );
});
