import { StyleSheet } from 'react-native';
import { sizes, spacing, type Theme } from '@fivebar/shared-theme';

const textButton = {
  minHeight: sizes.touchTarget,
  paddingHorizontal: spacing.md,
};

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: sizes.control / 2,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surfaceRaised },
    danger: { backgroundColor: colors.dangerFill },
    text: textButton,
    dangerText: textButton,
    label: { flexShrink: 1 },
  });
