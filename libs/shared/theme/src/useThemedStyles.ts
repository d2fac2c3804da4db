import { useActiveTheme } from './ThemeProvider';
import type { Theme } from './themes';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByTheme = new Map<Theme, WeakMap<StyleFactory<object>, object>>();

function getCachedStyles<Styles extends object>(
  theme: Theme,
  createStyles: StyleFactory<Styles>,
): Styles {
  const stylesByFactory =
    stylesByTheme.get(theme) ?? new WeakMap<StyleFactory<object>, object>();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
    stylesByTheme.set(theme, stylesByFactory);
  }
  return stylesByFactory.get(createStyles) as Styles;
}

/** Calls createStyles once per theme and shares the result between all component instances. */
export function useThemedStyles<Styles extends object>(
  createStyles: StyleFactory<Styles>,
): Styles {
  return getCachedStyles(useActiveTheme(), createStyles);
}
