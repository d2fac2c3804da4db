import { MAX_COUNTER_COUNT } from '@fivebar/shared-domain';
import fc from 'fast-check';
import { getLabelLayout, getLabelOrientation } from './labelLayout';

const PHONE_RADIUS = 170;

function createContents(sliceCount, name = 'Chloé') {
  return Array(sliceCount).fill({ name, hasEmoji: true });
}

function getPhoneLayout(sliceCount, content) {
  return getLabelLayout(
    'radial',
    { radius: PHONE_RADIUS, sliceCount },
    content,
  );
}

describe('getLabelOrientation', () => {
  test.each([
    ['tangential', 2, 'W'.repeat(30)],
    ['tangential', 6, 'Chloé'],
    ['radial', 6, 'The Quizzly Bears'],
    ['radial', 30, 'Al'],
  ])(
    'is %s for %i slices named %s',
    (expectedOrientation, sliceCount, name) => {
      const contents = createContents(sliceCount, name);

      expect(getLabelOrientation(PHONE_RADIUS, contents)).toBe(
        expectedOrientation,
      );
    },
  );
});

describe('getLabelLayout', () => {
  test('keeps names at 12 pt or more on 30 slices', () => {
    const layout = getPhoneLayout(30, { name: 'W'.repeat(30), hasEmoji: true });

    expect(layout.name.fontSize).toBeGreaterThanOrEqual(12);
  });

  test('gives the width of a missing emoji to the name', () => {
    const withEmoji = getPhoneLayout(30, { name: 'Ana', hasEmoji: true });
    const withoutEmoji = getPhoneLayout(30, { name: 'Ana', hasEmoji: false });

    expect(withoutEmoji.name.width).toBeGreaterThan(withEmoji.name.width);
  });

  test('omits the labels of 500 slices', () => {
    expect(getPhoneLayout(500, { name: 'Ana', hasEmoji: true })).toBeNull();
  });

  test('never lets a radial name cross into the next slice', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 90, max: 320 }),
        fc.integer({ min: 4, max: MAX_COUNTER_COUNT }),
        fc.record({
          name: fc.string({ minLength: 1, maxLength: 30 }),
          hasEmoji: fc.boolean(),
        }),
        (radius, sliceCount, content) => {
          const layout = getLabelLayout(
            'radial',
            { radius, sliceCount },
            content,
          );
          fc.pre(layout !== null);

          const { distance, width, fontSize, lineCount } = layout.name;
          const sliceWidth =
            2 * Math.tan(Math.PI / sliceCount) * (distance - width / 2);
          expect(fontSize * lineCount).toBeLessThan(sliceWidth + 0.001);
        },
      ),
    );
  });
});
