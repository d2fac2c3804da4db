import { StyleSheet } from 'react-native';
import { radii, spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
  },
  winnerBand: {
    minHeight: 84,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  // The score wraps below the name when they do not fit side by side.
  winnerSummary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  winnerName: { maxWidth: '100%' },
  winnerLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rank: { flexShrink: 0, minWidth: spacing.xl },
  name: { flex: 1 },
  score: { flexShrink: 0 },
});
