import type { TextStyle } from 'react-native';

// Each weight is its own family: with fontWeight, Android falls back to the system font.
export const fontFamilies = {
  regular: 'Jost-Regular',
  medium: 'Jost-Medium',
  semibold: 'Jost-SemiBold',
  bold: 'Jost-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

const LINE_HEIGHT_RATIO = 1.35;

export function getFontMetrics(fontSize: number) {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text doubles with the system font scale. Larger text grows less, so that words stay whole. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(Math.max(MAX_SCALED_FONT_SIZE / fontSize, 1), MAX_FONT_SCALE);
}

function createTextStyle(fontSize: number, weight: FontWeightName) {
  return { ...getFontMetrics(fontSize), fontFamily: fontFamilies[weight] };
}

export const textStyles = {
  title: createTextStyle(30, 'bold'),
  heading: createTextStyle(21, 'semibold'),
  button: createTextStyle(17, 'semibold'),
  label: createTextStyle(17, 'medium'),
  body: createTextStyle(17, 'regular'),
  caption: createTextStyle(15, 'regular'),
  section: {
    ...createTextStyle(13, 'semibold'),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
