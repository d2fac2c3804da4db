import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      flexShrink: 1,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    round: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingStart: spacing.md,
      paddingEnd: spacing.sm,
    },
    label: { flexShrink: 1 },
    divider: { width: 2, backgroundColor: colors.background },
  });
