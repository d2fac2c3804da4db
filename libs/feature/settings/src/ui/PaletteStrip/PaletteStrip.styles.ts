import { radii, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
    outline: { borderWidth: 1, borderColor: colors.outline },
    segment: { flex: 1 },
  });
