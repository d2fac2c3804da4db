import type { ViewStyle } from 'react-native';
import { getContrastRatio, getForegroundColor } from '@fivebar/shared-domain';
import { useActiveTheme, type Theme } from '@fivebar/shared-theme';

const MIN_CONTRAST_WITHOUT_OUTLINE = 1.3;
const TINT_ALPHA_HEX = '22';

export interface CounterColors {
  /** Black or white, for text and icons on the counter's color. */
  foregroundColor: string;
  /** Translucent foregroundColor, for shapes on the counter's color. */
  tintColor: string;
  /** Defined only when the counter's color is close to the theme's background or surface. */
  outlineColor: string | undefined;
  /** The counter's color as a background, with the outline when there is one. */
  fillStyle: ViewStyle;
}

const colorsByKey = new Map<string, CounterColors>();

function createCounterColors(
  colorHex: string,
  { colors }: Theme,
): CounterColors {
  const foregroundColor = getForegroundColor(colorHex);
  const needsOutline = [colors.background, colors.surface].some(
    (backgroundColor) =>
      getContrastRatio(colorHex, backgroundColor) <
      MIN_CONTRAST_WITHOUT_OUTLINE,
  );
  return {
    foregroundColor,
    tintColor: foregroundColor + TINT_ALPHA_HEX,
    outlineColor: needsOutline ? colors.outline : undefined,
    fillStyle: {
      backgroundColor: colorHex,
      ...(needsOutline && { borderWidth: 1, borderColor: colors.outline }),
    },
  };
}

export function getCounterColors(
  colorHex: string,
  theme: Theme,
): CounterColors {
  const key = colorHex + theme.colors.background;
  const counterColors =
    colorsByKey.get(key) ?? createCounterColors(colorHex, theme);
  colorsByKey.set(key, counterColors);
  return counterColors;
}

export function useCounterColors(colorHex: string): CounterColors {
  return getCounterColors(colorHex, useActiveTheme());
}
