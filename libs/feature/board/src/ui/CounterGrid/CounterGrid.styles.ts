import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  viewport: { flex: 1, marginTop: spacing.md },
  content: { marginHorizontal: spacing.md },
});
