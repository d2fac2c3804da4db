import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      height: sizes.touchTarget,
      marginTop: spacing.sm,
      marginBottom: -spacing.xs,
      marginHorizontal: spacing.md,
      borderRadius: radii.key,
    },
    reached: {
      justifyContent: 'flex-start',
      paddingStart: spacing.lg,
      backgroundColor: colors.accent,
    },
    message: { flexShrink: 1 },
    action: {
      alignSelf: 'stretch',
      marginStart: 'auto',
      justifyContent: 'center',
      paddingStart: spacing.sm,
      paddingEnd: spacing.lg,
    },
  });
