import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    firstCard: {
      paddingTop: spacing.xs,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastCard: {
      paddingBottom: spacing.xs,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    dividedRow: { borderTopWidth: 1, borderColor: colors.surfaceRaised },
    description: { flex: 1 },
    scores: { alignItems: 'flex-end' },
  });
