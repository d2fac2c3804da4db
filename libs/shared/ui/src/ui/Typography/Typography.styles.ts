import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout, whatever the text's script.
  text: { textAlign: 'left', includeFontPadding: false },
  centered: { textAlign: 'center' },
});
