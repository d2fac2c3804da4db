import { formatNumber, MAX_SCORE, MIN_SCORE } from '@fivebar/shared-domain';
import fc from 'fast-check';
import { getScoreFontSize, getScoreWidthEm } from './cardLayout';
import { getGridLayout, getMountedRange } from './gridLayout';

const VIEWPORTS = {
  smallPhone: { width: 296, height: 390 },
  phone: { width: 366, height: 590 },
  landscape: { width: 820, height: 230 },
  tablet: { width: 796, height: 930 },
};

function createGrid({
  viewport = 'phone',
  counterCount = 4,
  isCompact = false,
  score = 0,
}) {
  return getGridLayout({
    viewport: VIEWPORTS[viewport],
    counterCount,
    isCompact,
    scoreWidthEm: getScoreWidthEm(formatNumber(score)),
  });
}

const gridOptions = fc.record({
  viewport: fc.constantFrom(...Object.keys(VIEWPORTS)),
  counterCount: fc.integer({ min: 1, max: 500 }),
  isCompact: fc.boolean(),
  score: fc.integer({ min: MIN_SCORE, max: MAX_SCORE }),
});

describe('getGridLayout', () => {
  test.each([
    ['phone', 4, false, 1],
    ['phone', 4, true, 2],
    ['phone', 1, true, 1],
    ['smallPhone', 30, true, 2],
    ['landscape', 2, false, 2],
    ['landscape', 4, false, 4],
    ['landscape', 30, false, 3],
    ['tablet', 4, false, 2],
  ])(
    'on a %s with %i counters and isCompact %s has %i columns',
    (viewport, counterCount, isCompact, expectedCount) => {
      expect(
        createGrid({ viewport, counterCount, isCompact }).columnCount,
      ).toBe(expectedCount);
    },
  );

  test('shares the height between cards that fit', () => {
    expect(createGrid({ counterCount: 2 }).contentHeight).toBe(590);
  });

  test.each([
    [false, 120],
    [true, 96],
  ])(
    'with isCompact %s shrinks cards to no less than %i pt',
    (isCompact, expectedHeight) => {
      expect(createGrid({ counterCount: 30, isCompact }).card.height).toBe(
        expectedHeight,
      );
    },
  );

  test.each([
    [999, false],
    [MIN_SCORE, true],
  ])(
    'for a score of %i in a compact card sets isStacked to %s',
    (score, isStacked) => {
      const { card } = createGrid({ counterCount: 30, isCompact: true, score });
      expect(card.isStacked).toBe(isStacked);
    },
  );

  test('gives every score at least 20 pt', () => {
    fc.assert(
      fc.property(gridOptions, (options) => {
        const { scoreArea } = createGrid(options).card;
        return getScoreFontSize(formatNumber(options.score), scoreArea) >= 20;
      }),
    );
  });

  test('gives − and + at least 44 pt', () => {
    fc.assert(
      fc.property(gridOptions, (options) => {
        const { width, height } = createGrid(options).card.stepArea;
        return Math.min(width, height) >= 44;
      }),
    );
  });
});

describe('getMountedRange', () => {
  test('includes every card of a board of 30', () => {
    const range = getMountedRange(createGrid({ counterCount: 30 }), 2560);
    expect(range).toEqual({ startIndex: 0, endIndex: 30 });
  });

  test('includes a page above and below the viewport on a board of 500', () => {
    const range = getMountedRange(createGrid({ counterCount: 500 }), 12_800);
    expect(range).toEqual({ startIndex: 95, endIndex: 110 });
  });

  test('includes the last cards for an offset past the end', () => {
    const range = getMountedRange(createGrid({ counterCount: 500 }), 99_999);
    expect(range.startIndex).toBe(490);
  });
});
