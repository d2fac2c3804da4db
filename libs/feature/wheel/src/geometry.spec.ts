import { MAX_COUNTER_COUNT } from '@fivebar/shared-domain';
import fc from 'fast-check';
import { getLandingRotation, getSlicePath } from './geometry';

const countArbitrary = fc.integer({ min: 2, max: MAX_COUNTER_COUNT });
const fractionArbitrary = fc.double({
  min: 0,
  max: 1,
  maxExcluded: true,
  noNaN: true,
});
const spinArbitrary = countArbitrary.chain((sliceCount) =>
  fc.record({
    sliceCount: fc.constant(sliceCount),
    sliceIndex: fc.nat(sliceCount - 1),
    landingFraction: fractionArbitrary,
  }),
);

/** Returns the pointer's position in slices: 2.5 is the middle of slice 2. */
function getPointerPosition(rotation, sliceCount) {
  const turnFraction = 1 - (rotation % 360) / 360;
  return (turnFraction * sliceCount + 0.5) % sliceCount;
}

function expectPointerInsideSlice(rotation, { sliceIndex, sliceCount }) {
  const position = getPointerPosition(rotation, sliceCount);
  expect(position).toBeGreaterThan(sliceIndex + 0.1);
  expect(position).toBeLessThan(sliceIndex + 0.9);
}

describe('getLandingRotation', () => {
  test('stops the pointer inside the slice, clear of its edges, for every index', () => {
    fc.assert(
      fc.property(
        countArbitrary,
        fractionArbitrary,
        (sliceCount, landingFraction) => {
          for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex++) {
            const spin = { sliceCount, sliceIndex, landingFraction };

            const rotation = getLandingRotation({ ...spin, startRotation: 0 });

            expectPointerInsideSlice(rotation, spin);
          }
        },
      ),
      { numRuns: 25 },
    );
  });

  test('stops the pointer inside the slice on a second spin', () => {
    fc.assert(
      fc.property(spinArbitrary, spinArbitrary, (firstSpin, secondSpin) => {
        const startRotation = getLandingRotation({
          ...firstSpin,
          startRotation: 0,
        });

        const rotation = getLandingRotation({ ...secondSpin, startRotation });

        expectPointerInsideSlice(rotation, secondSpin);
      }),
    );
  });

  test('turns the wheel forward 5 to 6 times', () => {
    fc.assert(
      fc.property(spinArbitrary, fc.nat(100_000), (spin, startRotation) => {
        const rotation = getLandingRotation({ ...spin, startRotation });

        const turnCount = (rotation - startRotation) / 360;
        expect(turnCount).toBeGreaterThan(4.999);
        expect(turnCount).toBeLessThan(6.001);
      }),
    );
  });
});

describe('getSlicePath', () => {
  test('draws slice 0 of 2 as the top half of the circle', () => {
    expect(getSlicePath(0, 2, 100).replaceAll('-0.00', '0.00')).toBe(
      'M 0 0 L -100.00 0.00 A 100 100 0 0 1 0.00 -100.00 A 100 100 0 0 1 100.00 0.00 Z',
    );
  });
});
