import { radii, spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.card },
  regularCard: {
    minHeight: 128,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  compactCard: {
    minHeight: 73,
    paddingTop: 6,
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  entryRow: { alignItems: 'baseline', marginTop: 'auto' },
  flexibleText: { flex: 1 },
  numericText: { flexShrink: 1 },
});
