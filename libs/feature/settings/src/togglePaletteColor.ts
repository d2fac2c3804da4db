import {
  acceptValue,
  formatCount,
  MAX_CUSTOM_COLOR_COUNT,
  refuseValue,
  type Validation,
} from '@fivebar/shared-domain';

/** Removes colorHex from palette if it is there, and appends it otherwise. */
export function togglePaletteColor(
  palette: readonly string[],
  colorHex: string,
): Validation<string[]> {
  if (palette.includes(colorHex)) {
    return palette.length === 1
      ? refuseValue('Keep at least one color.')
      : acceptValue(palette.filter((color) => color !== colorHex));
  }
  return palette.length >= MAX_CUSTOM_COLOR_COUNT
    ? refuseValue(
        `Use up to ${formatCount(MAX_CUSTOM_COLOR_COUNT, 'color')}. Remove one first.`,
      )
    : acceptValue([...palette, colorHex]);
}
