import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      height: sizes.touchTarget,
      marginTop: spacing.md,
      marginBottom: -spacing.xs,
      marginHorizontal: spacing.md,
      paddingStart: spacing.lg,
      borderRadius: radii.key,
      backgroundColor: colors.surface,
    },
    reached: { backgroundColor: colors.accent },
    message: { flex: 1 },
    action: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      paddingStart: spacing.sm,
      paddingEnd: spacing.lg,
    },
  });
