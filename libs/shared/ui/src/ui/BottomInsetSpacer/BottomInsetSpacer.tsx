import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends a scroll view that reaches the window's bottom edge, so that its content clears the inset. */
export function BottomInsetSpacer() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
