import { useActions, useAppState, useAppStore } from '@fivebar/shared-store';
import { ThemeProvider } from '@fivebar/shared-theme';
import { EmojiVisibilityProvider, ToastProvider } from '@fivebar/shared-ui';
import { useLayoutEffect, type PropsWithChildren } from 'react';

/** Passes store state to the theme and ui libraries, which cannot import the store. */
export function StoreProviders({ children }: PropsWithChildren) {
  const { systemAppearance } = useAppStore().services;
  const themeSetting = useAppState(({ settings }) => settings.theme);
  const isEmojiVisible = useAppState(({ settings }) => settings.showEmoji);

  // A layout effect, so that native UI has the scheme before the splash screen hides.
  useLayoutEffect(() => {
    systemAppearance.setColorScheme(themeSetting);
  }, [systemAppearance, themeSetting]);

  return (
    <ThemeProvider themeSetting={themeSetting}>
      <EmojiVisibilityProvider isEmojiVisible={isEmojiVisible}>
        <StoreToastProvider>{children}</StoreToastProvider>
      </EmojiVisibilityProvider>
    </ThemeProvider>
  );
}

// Separate from StoreProviders, so that a toast does not render ThemeProvider.
function StoreToastProvider({ children }: PropsWithChildren) {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();
  return (
    <ToastProvider toast={toast} onDismiss={dismissToast}>
      {children}
    </ToastProvider>
  );
}
