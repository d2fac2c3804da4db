import { createContext, use, type ReactNode } from 'react';

const EmojiVisibilityContext = createContext(true);

interface EmojiVisibilityProviderProps {
  isEmojiVisible: boolean;
  children: ReactNode;
}

export function EmojiVisibilityProvider({
  isEmojiVisible,
  children,
}: EmojiVisibilityProviderProps) {
  return (
    <EmojiVisibilityContext value={isEmojiVisible}>
      {children}
    </EmojiVisibilityContext>
  );
}

export function useIsEmojiVisible(): boolean {
  return use(EmojiVisibilityContext);
}

/** Returns emoji, or null while the Show emoji setting is off. */
export function useVisibleEmoji(emoji: string | null): string | null {
  return useIsEmojiVisible() ? emoji : null;
}
