import { StyleSheet } from 'react-native';
import { radii, spacing, type Theme } from '@fivebar/shared-theme';

const IMAGE_PADDING = spacing.lg;
const CARD_PADDING = spacing.md;

/** The horizontal distance from the image's edge to the card's children. */
export const CONTENT_INSET = IMAGE_PADDING + CARD_PADDING;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrollContent: { width: '100%' },
    image: {
      flex: 1,
      paddingHorizontal: IMAGE_PADDING,
      paddingVertical: spacing.md,
      backgroundColor: colors.background,
    },
    card: {
      gap: spacing.md,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: spacing.lg,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: { paddingHorizontal: spacing.sm },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
  });
