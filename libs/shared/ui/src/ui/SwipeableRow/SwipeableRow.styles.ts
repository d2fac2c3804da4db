import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const ACTION_SLOT_WIDTH = 84;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    pressedCard: { backgroundColor: colors.surfaceRaised },
    tiles: { flex: 1, flexDirection: 'row' },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      marginStart: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceRaised,
    },
    destructiveTile: { backgroundColor: colors.dangerFill },
  });
