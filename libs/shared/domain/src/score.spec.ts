import fc from 'fast-check';
import { DEFAULT_GROUP_DRAFT } from './defaults';
import { MAX_SCORE, MIN_SCORE } from './limits';
import { applyDelta, getKeypadDelta, hasReachedTarget } from './score';

const scores = fc.integer({ min: MIN_SCORE, max: MAX_SCORE });
const deltas = fc.integer({ min: -9_999_999, max: 9_999_999 });

describe('applyDelta', () => {
  test.each([
    [999_999, 1, { score: 999_999, delta: 0, isClamped: true }],
    [999_990, 50, { score: 999_999, delta: 9, isClamped: true }],
    [999_990, 9, { score: 999_999, delta: 9, isClamped: false }],
    [-999_998, -5, { score: -999_999, delta: -1, isClamped: true }],
  ])('applies to score %i the delta %i', (score, delta, expected) => {
    expect(applyDelta(score, delta)).toEqual(expected);
  });

  test('keeps every score within the limits', () => {
    fc.assert(
      fc.property(scores, deltas, (score, delta) => {
        const applied = applyDelta(score, delta);
        expect(Math.abs(applied.score)).toBeLessThanOrEqual(MAX_SCORE);
      }),
    );
  });

  test('reports the delta that was applied', () => {
    fc.assert(
      fc.property(scores, deltas, (score, delta) => {
        const applied = applyDelta(score, delta);
        expect(score + applied.delta).toBe(applied.score);
      }),
    );
  });

  test('clamps exactly when the requested score is out of range', () => {
    fc.assert(
      fc.property(scores, deltas, (score, delta) => {
        expect(applyDelta(score, delta).isClamped).toBe(
          Math.abs(score + delta) > MAX_SCORE,
        );
      }),
    );
  });
});

test.each([
  ['add', 5],
  ['subtract', -5],
  ['set', -12],
])('getKeypadDelta in %s mode with amount 5 at 17 is %i', (mode, expected) => {
  expect(getKeypadDelta(mode, 5, 17)).toBe(expected);
});

test.each([
  [0, 500, 499, false],
  [0, 500, 500, true],
  [0, 500, 510, true],
  [20, 0, 1, false],
  [20, 0, 0, true],
  [20, 0, -3, true],
  [0, null, 500, false],
])(
  'hasReachedTarget from %i to %s at score %i is %s',
  (initialScore, targetScore, score, expected) => {
    const config = { ...DEFAULT_GROUP_DRAFT, initialScore, targetScore };
    expect(hasReachedTarget(score, config)).toBe(expected);
  },
);
