import {
  CUSTOM_COLOR_OPTIONS,
  DEFAULT_PALETTES,
  getNextColor,
} from './palettes';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];

test.each([
  ['the first color when none is used', [], RED],
  ['the first unused color', [RED, BLUE], GREEN],
  ['the first color once all are used', [RED, GREEN, BLUE], RED],
  ['the next color of the second cycle', [RED, GREEN, BLUE, RED], GREEN],
])('getNextColor returns %s', (_description, usedColors, expectedColor) => {
  expect(getNextColor([RED, GREEN, BLUE], usedColors)).toBe(expectedColor);
});

test('CUSTOM_COLOR_OPTIONS has no duplicates', () => {
  expect(new Set(CUSTOM_COLOR_OPTIONS).size).toBe(CUSTOM_COLOR_OPTIONS.length);
});

test('CUSTOM_COLOR_OPTIONS contains the default custom palette', () => {
  expect(CUSTOM_COLOR_OPTIONS).toEqual(
    expect.arrayContaining(DEFAULT_PALETTES.custom),
  );
});
