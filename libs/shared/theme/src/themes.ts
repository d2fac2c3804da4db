import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  darkColors,
  fixedColors,
  lightColors,
  type ThemeColors,
} from './colors';
import { fontFamilies } from './typography';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function mapPaperColors(colors: ThemeColors): MD3Theme['colors'] {
  return {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.surfaceRaised,
    onPrimaryContainer: colors.text,
    secondary: colors.accent,
    onSecondary: colors.onAccent,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    tertiary: colors.accent,
    onTertiary: colors.onAccent,
    tertiaryContainer: colors.surfaceRaised,
    onTertiaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.surfaceRaised,
    onSurfaceDisabled: colors.outline,
    error: colors.danger,
    onError: colors.onAccent,
    errorContainer: colors.dangerFill,
    onErrorContainer: colors.onDangerFill,
    outline: colors.outline,
    outlineVariant: colors.surfaceRaised,
    inverseSurface: colors.accent,
    inverseOnSurface: colors.onAccent,
    inversePrimary: colors.onAccent,
    shadow: fixedColors.transparent,
    scrim: colors.backdrop,
    backdrop: colors.backdrop,
    elevation: {
      level0: fixedColors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  };
}

// Both libraries require a fontWeight; 'normal' leaves the choice to fontFamily.
function createFont(fontFamily: string) {
  return { fontFamily, fontWeight: 'normal' } as const;
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    paper: {
      ...(isDark ? MD3DarkTheme : MD3LightTheme),
      colors: mapPaperColors(colors),
      fonts: configureFonts({ config: createFont(fontFamilies.regular) }),
    },
    navigation: {
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.surfaceRaised,
        notification: colors.dangerFill,
      },
      fonts: {
        regular: createFont(fontFamilies.regular),
        medium: createFont(fontFamilies.medium),
        bold: createFont(fontFamilies.semibold),
        heavy: createFont(fontFamilies.bold),
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
