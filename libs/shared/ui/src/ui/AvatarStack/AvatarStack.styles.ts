import { StyleSheet } from 'react-native';
import { radii, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stack: { flexDirection: 'row' },
    item: {
      padding: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },

    overflow: { backgroundColor: colors.surfaceRaised },
  });
