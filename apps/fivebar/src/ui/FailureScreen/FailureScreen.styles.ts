import type { Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
