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
  winnerLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rank: { flexShrink: 0, minWidth: spacing.xl },
  name: { flex: 1, marginStart: spacing.xs },
  score: { flexShrink: 0 },
});
