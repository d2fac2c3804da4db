import { radii, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

const HANDLE_SIZE = 56;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingEnd: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
    },
    value: { flex: 1, alignItems: 'flex-start' },
  });
