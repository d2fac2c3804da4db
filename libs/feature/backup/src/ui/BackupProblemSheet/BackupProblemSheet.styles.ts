import { radii, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.xs,
    },
    iconDisc: {
      padding: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.background,
    },
  });
