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
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    dividedRow: { borderTopWidth: 1, borderColor: colors.surfaceRaised },
    description: { flex: 1 },
    scores: { alignItems: 'flex-end' },
    stackedScores: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
    },
  });
