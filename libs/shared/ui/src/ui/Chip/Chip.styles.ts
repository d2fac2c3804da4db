import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    small: { minHeight: 34, gap: spacing.xs, paddingHorizontal: spacing.md },
    selected: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
  });
