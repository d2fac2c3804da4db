import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(
  firstColorHex: string,
  secondColorHex: string,
): number {
  return colord(firstColorHex).contrast(secondColorHex);
}

/** Returns black or white, whichever has the higher contrast on backgroundColorHex. */
export function getForegroundColor(backgroundColorHex: string): string {
  const blackContrast = getContrastRatio(backgroundColorHex, BLACK);
  const whiteContrast = getContrastRatio(backgroundColorHex, WHITE);
  return blackContrast >= whiteContrast ? BLACK : WHITE;
}
