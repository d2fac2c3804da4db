import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
  leaderLine: { flexDirection: 'row', gap: spacing.xs },
  subject: { flexShrink: 1 },
  predicate: { maxWidth: '80%' },
});
