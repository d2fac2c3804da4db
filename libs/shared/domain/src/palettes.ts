import type { Palettes } from './models';

function splitColors(colors: string): string[] {
  return colors.trim().split(/\s+/);
}

/** Seeded on first launch. Only the custom palette changes afterward. */
export const DEFAULT_PALETTES: Palettes = {
  rainbow: splitColors(`
    #FF6B5E #FFC83D #4FD08A #4CB8FF #A98BFF #FF7AC0
    #FF9A47 #BBE04B #35D3C9 #7F9CFF #D98BFA #FFA9A0`),
  dark: splitColors(`
    #A82A35 #8A6100 #16703F #1457B8 #6237B5 #A3246F
    #A8450E #526E0D #0A6E75 #3B3F9E #822A96 #55606E`),
  custom: splitColors('#E5484D #2F6FED #8B5A2B #111111'),
};

/** The colors that the custom palette editor offers: eight hue families, six shades each. */
export const CUSTOM_COLOR_OPTIONS = splitColors(`
  #FFC9C4 #FFA9A0 #FF6B5E #E5484D #A82A35 #6E1423
  #FFDDB8 #FFBC7D #FF9A47 #F2711C #A8450E #8B5A2B
  #FFF3B0 #FFE45C #FFC83D #D9A400 #BBE04B #526E0D
  #C4F2D4 #8BE3AE #4FD08A #1FA35B #16703F #0A6E75
  #BDF0EC #35D3C9 #A5DCFF #4CB8FF #2F6FED #1457B8
  #DCD0FF #7F9CFF #A98BFF #7C52E8 #6237B5 #3B3F9E
  #FFCFE8 #FF7AC0 #E0368F #D98BFA #A3246F #822A96
  #FFFFFF #D5DAE0 #9AA3AD #55606E #2B3038 #111111`);

/** Returns the first palette color with the fewest uses, so colors cycle once all are used. */
export function getNextColor(
  palette: readonly string[],
  usedColors: readonly string[],
): string {
  const countUses = (colorHex: string) =>
    usedColors.filter((usedColor) => usedColor === colorHex).length;
  return palette.reduce((nextColor, colorHex) =>
    countUses(colorHex) < countUses(nextColor) ? colorHex : nextColor,
  );
}
