import fc from 'fast-check';
import {
  getLeadingScore,
  getWinningDirection,
  rankCounters,
  sortCounters,
} from './ranking';

const createCounters = (scores) =>
  scores.map((score, position) => ({ score, position }));

// A narrow range, so that ties are common.
const counterLists = fc
  .array(fc.integer({ min: -4, max: 4 }), { maxLength: 20 })
  .map(createCounters);

describe('sortCounters', () => {
  test.each([
    ['desc', (score, otherScore) => score > otherScore],
    ['asc', (score, otherScore) => score < otherScore],
    ['manual', () => false],
  ])('orders by %s score, then by position', (sortMode, isBefore) => {
    fc.assert(
      fc.property(counterLists, (counters) => {
        const sortedCounters = sortCounters(counters.toReversed(), sortMode);
        const countPredecessors = ({ score, position }) =>
          counters.filter(
            (other) =>
              isBefore(other.score, score) ||
              (!isBefore(score, other.score) && other.position < position),
          ).length;
        expect(sortedCounters.map(countPredecessors)).toEqual([
          ...counters.keys(),
        ]);
      }),
    );
  });

  test('leaves its argument unchanged', () => {
    const counters = createCounters([1, 3, 2]);
    sortCounters(counters, 'desc');
    expect(counters).toEqual(createCounters([1, 3, 2]));
  });
});

describe('rankCounters', () => {
  test('assigns ranks 1, 2, 2, 4 to scores 9, 7, 7, 3', () => {
    const entries = rankCounters(createCounters([7, 3, 9, 7]), 'highest');
    expect(entries.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  });

  test('lists tied counters in position order', () => {
    const entries = rankCounters(createCounters([7, 3, 9, 7]), 'highest');
    expect(entries.map(({ position }) => position)).toEqual([2, 0, 3, 1]);
  });

  test.each([
    ['highest', 1],
    ['lowest', -1],
  ])(
    'makes rank one more than the count of better %s scores',
    (direction, sign) => {
      fc.assert(
        fc.property(counterLists, (counters) => {
          for (const { score, rank } of rankCounters(counters, direction)) {
            const betterCounters = counters.filter(
              (other) => sign * other.score > sign * score,
            );
            expect(rank).toBe(betterCounters.length + 1);
          }
        }),
      );
    },
  );
});

test.each([
  ['sortOrder', 'manual', 'highest'],
  ['sortOrder', 'desc', 'highest'],
  ['sortOrder', 'asc', 'lowest'],
  ['lowest', 'manual', 'lowest'],
  ['highest', 'asc', 'highest'],
])(
  'getWinningDirection for rule %s and sort mode %s is %s',
  (winnerRule, sortMode, expected) => {
    expect(getWinningDirection({ winnerRule, sortMode })).toBe(expected);
  },
);

test.each([
  [[3, 9, -2], 'highest', 9],
  [[3, 9, -2], 'lowest', -2],
  [[4, 4], 'highest', null],
  [[4], 'highest', null],
  [[], 'highest', null],
])('getLeadingScore of %j by %s is %s', (scores, direction, expected) => {
  expect(getLeadingScore(scores, direction)).toBe(expected);
});
