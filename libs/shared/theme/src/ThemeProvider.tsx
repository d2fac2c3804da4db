import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { ThemeSetting } from '@fivebar/shared-domain';
import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  themeSetting: ThemeSetting;
  children: ReactNode;
}

export function ThemeProvider({ themeSetting, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  // Applies themeSetting to system UI, such as the share sheet and the document picker.
  useLayoutEffect(() => {
    Appearance.setColorScheme(
      themeSetting === 'system' ? 'auto' : themeSetting,
    );
  }, [themeSetting]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useActiveTheme(): Theme {
  return use(ThemeContext);
}
