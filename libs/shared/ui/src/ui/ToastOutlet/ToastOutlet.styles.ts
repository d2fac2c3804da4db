import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      minHeight: 50,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.key,
      backgroundColor: colors.accent,
    },
    errorToast: { backgroundColor: colors.dangerFill },
    messageArea: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    message: { flex: 1 },
    action: {
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
  });
