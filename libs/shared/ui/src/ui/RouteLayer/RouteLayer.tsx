import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './RouteLayer.styles';
import { TapShield } from './TapShield';

const DialogCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * The root of every screen and sheet. It avoids the keyboard, hosts the route's dialogs, and
 * hides the route from screen readers while a dialog or another route covers it.
 *
 * When the route comes to the front, or one of its dialogs opens or closes, it ignores touches
 * for a moment, so that the second tap of a double tap cannot press what has just appeared.
 */
export function RouteLayer({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [dialogCount, setDialogCount] = useState(0);

  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <KeyboardAvoidingView
          collapsable={false}
          aria-hidden={!isFocused || dialogCount > 0}
          // An edge-to-edge Android window does not resize, so both platforms need padding.
          behavior="padding"
          enabled={isFocused}
          // The keyboard covers the bottom inset, which children already add as padding.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.layer}
        >
          {children}
        </KeyboardAvoidingView>
      </Portal.Host>
      {isFocused && <TapShield key={dialogCount} />}
    </DialogCountContext>
  );
}

/** Marks the enclosing route as covered while isOpen. */
export function useDialogRegistration(isOpen: boolean): void {
  const setDialogCount = use(DialogCountContext);
  if (!setDialogCount) {
    throw new Error(
      'A dialog must be a descendant of ScreenContainer or SheetContainer',
    );
  }

  useEffect(() => {
    if (!isOpen) return;
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isOpen, setDialogCount]);
}
