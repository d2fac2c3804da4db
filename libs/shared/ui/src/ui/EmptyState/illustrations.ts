import { fixedColors, type ThemeColors } from '@fivebar/shared-theme';
import { getLogoStrokes } from '../Logo/logoStrokes';
import type { Stroke } from '../StrokeDrawing/StrokeDrawing';

const [red, yellow, green, blue] = fixedColors.logoBars;

export const illustrations = {
  groups: (colors) => getLogoStrokes(colors.text, colors.background),
  counters: (colors) => [
    { path: 'M10 18V82', color: red },
    { path: 'M29 18V82', color: yellow },
    { path: 'M48 18V82', color: colors.surfaceRaised },
    { path: 'M66 50H94M80 36V64', color: colors.text, width: 9 },
  ],
  history: (colors) => [
    { path: 'M21.5 46V68', color: red },
    { path: 'M40.5 16V68', color: yellow },
    { path: 'M59.5 33V68', color: green },
    { path: 'M78.5 56V68', color: blue },
    { path: 'M8 85H92', color: colors.text },
  ],
  log: (colors) => [
    { path: 'M32 21.5H88', color: red },
    { path: 'M32 40.5H68', color: yellow },
    { path: 'M32 59.5H80', color: green },
    { path: 'M32 78.5H54', color: blue },
    {
      path: 'M12 21.5h.1M12 40.5h.1M12 59.5h.1M12 78.5h.1',
      color: colors.text,
    },
  ],
  failure: (colors) => [
    { path: 'M10 18V82', color: red },
    { path: 'M29 18V82', color: yellow },
    { path: 'M44 82L56 19', color: green },
    { path: 'M60 82L73 20', color: blue },
    { path: 'M90 18V62M90 82h.1', color: colors.text },
  ],
} satisfies Record<string, (colors: ThemeColors) => Stroke[]>;

export type IllustrationName = keyof typeof illustrations;
