import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: { borderRadius: radii.card, backgroundColor: colors.surface },
    panelOnSurface: { backgroundColor: colors.background },
    divider: {
      height: 1,
      marginHorizontal: spacing.lg,
      backgroundColor: colors.surfaceRaised,
    },
  });
