import { getMaxFontScale, textStyles } from './typography';

test('body text can double', () => {
  expect(getMaxFontScale(textStyles.body.fontSize)).toBe(2);
});

test('a heading grows to 36 pt at most', () => {
  expect(24 * getMaxFontScale(24)).toBe(36);
});

test('text above 36 pt keeps its size', () => {
  expect(getMaxFontScale(48)).toBe(1);
});
