import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      paddingBottom: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    record: { flex: 1, gap: spacing.xs },
    headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: { flexShrink: 1 },
    wins: { flexShrink: 0, marginStart: 'auto', paddingStart: spacing.xs },
    track: {
      height: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    bar: { flex: 1, minWidth: spacing.sm, borderRadius: radii.pill },
    statistics: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
    },
    statistic: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  });
