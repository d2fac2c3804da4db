import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
  scoreRow: { flexDirection: 'row', gap: spacing.sm },
  scoreField: { flex: 1 },
  helpText: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
