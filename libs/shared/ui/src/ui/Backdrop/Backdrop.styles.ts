import { StyleSheet } from 'react-native';
import { type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.backdrop,
    },
  });
