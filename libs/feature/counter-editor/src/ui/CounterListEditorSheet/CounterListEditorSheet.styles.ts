import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  headerSummary: { flex: 1, flexDirection: 'column-reverse' },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingStart: spacing.xs,
  },
  count: { flex: 1 },
  saveButton: { minWidth: '30%' },
});
