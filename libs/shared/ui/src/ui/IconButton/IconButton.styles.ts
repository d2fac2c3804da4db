import { StyleSheet } from 'react-native';
import { radii, sizes, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.pill,
    },
    filled: { backgroundColor: colors.surfaceRaised },
    floating: { width: 64, height: 64, backgroundColor: colors.accent },
  });
