import { getColorNames } from './colorNames';
import { CUSTOM_COLOR_OPTIONS } from './palettes';

test.each([
  ['#FFFFFF', 'White'],
  ['#111111', 'Black'],
  ['#9AA3AD', 'Gray'],
  ['#8B5A2B', 'Brown'],
  ['#E5484D', 'Red'],
  ['#16703F', 'Dark green'],
])('getColorNames names %s "%s"', (colorHex, expectedName) => {
  expect(getColorNames([colorHex])).toEqual([expectedName]);
});

test('getColorNames gives each custom color option a unique name', () => {
  expect(new Set(getColorNames(CUSTOM_COLOR_OPTIONS)).size).toBe(
    CUSTOM_COLOR_OPTIONS.length,
  );
});
