import { MAX_COUNTER_COUNT } from '@fivebar/shared-domain';
import { createFakeRandomSource } from '@fivebar/test/fakes';
import fc from 'fast-check';
import { drawRandomFraction, drawRandomIndex } from './sampling';

const MAX_UINT32 = 2 ** 32 - 1;
const countArbitrary = fc.integer({ min: 2, max: MAX_COUNTER_COUNT });

function createSourceWithValues(...values) {
  const source = createFakeRandomSource();
  source.queuedValues.push(...values);
  return source;
}

describe('drawRandomIndex', () => {
  test('returns an integer in [0, count)', () => {
    fc.assert(
      fc.property(countArbitrary, fc.nat(), (count, seed) => {
        const index = drawRandomIndex(createFakeRandomSource(seed), count);

        expect(Array.from({ length: count }).keys()).toContain(index);
      }),
    );
  });

  test('accepts each index equally often among the highest values', () => {
    fc.assert(
      fc.property(countArbitrary, (count) => {
        // The last complete block of count values, and the incomplete block after it.
        const valueCount = count + (2 ** 32 % count);
        const acceptedIndexes = [];
        for (let offset = valueCount - 1; offset >= 0; offset--) {
          const source = createSourceWithValues(MAX_UINT32 - offset, 0);
          const index = drawRandomIndex(source, count);
          if (source.queuedValues.length === 1) acceptedIndexes.push(index);
        }

        expect(acceptedIndexes).toEqual([...Array(count).keys()]);
      }),
    );
  });

  test('draws again until a value is accepted', () => {
    const source = createSourceWithValues(MAX_UINT32, MAX_UINT32, 5);

    expect(drawRandomIndex(source, 3)).toBe(2);
  });

  test('picks each of 6 indexes about 1,000 times in 6,000 draws', () => {
    const source = createFakeRandomSource(1);
    const pickCounts = Array(6).fill(0);

    for (let drawIndex = 0; drawIndex < 6000; drawIndex++) {
      pickCounts[drawRandomIndex(source, 6)]++;
    }

    expect(Math.min(...pickCounts)).toBeGreaterThan(900);
    expect(Math.max(...pickCounts)).toBeLessThan(1100);
  });
});

describe('drawRandomFraction', () => {
  test('stays below 1 for the highest value', () => {
    const source = createSourceWithValues(MAX_UINT32);

    expect(drawRandomFraction(source)).toBeLessThan(1);
  });
});
