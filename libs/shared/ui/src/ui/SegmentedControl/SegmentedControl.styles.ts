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
    // Sized by their labels, so that a long one does not wrap while a short one has room.
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '28%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    segment: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 40,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.accent },
  });
