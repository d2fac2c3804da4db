import { StyleSheet } from 'react-native';
import { fixedColors, radii, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    // Six columns. The width is under one sixth so that rounding never wraps a row.
    cell: { width: '16.66%', alignItems: 'center', padding: 1 },
    ringFrame: { width: '100%', maxWidth: 58 },
    ring: {
      aspectRatio: 1,
      padding: 3,
      borderWidth: 2,
      borderColor: fixedColors.transparent,
      borderRadius: radii.pill,
    },
    selectedRing: { borderColor: colors.text },
    swatch: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
  });
