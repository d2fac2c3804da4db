import { fixedColors } from '@fivebar/shared-theme';
import type { Stroke } from '../StrokeDrawing/StrokeDrawing';

const SLASH_PATH = 'M7 69L93 31';
const SLASH_GAP_WIDTH = 18.5;

/** Returns the five-bar tally. A wider stroke in backgroundColor separates the slash from the bars. */
export function getLogoStrokes(
  slashColor: string,
  backgroundColor: string,
): Stroke[] {
  return [
    ...fixedColors.logoBars.map((color, index) => ({
      path: `M${21.5 + index * 19} 18V82`,
      color,
    })),
    { path: SLASH_PATH, color: backgroundColor, width: SLASH_GAP_WIDTH },
    { path: SLASH_PATH, color: slashColor },
  ];
}
