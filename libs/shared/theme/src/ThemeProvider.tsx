import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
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

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useActiveTheme(): Theme {
  return use(ThemeContext);
}
