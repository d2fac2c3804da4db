import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stack: { flexDirection: 'row' },
    item: {
      padding: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    overlapping: { marginStart: -spacing.md },
    overflow: { backgroundColor: colors.surfaceRaised },
  });
