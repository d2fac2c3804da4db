import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    target: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
    segment: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 40,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.accent },
  });
