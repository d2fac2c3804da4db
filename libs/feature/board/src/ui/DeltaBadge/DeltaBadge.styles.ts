import { fontFamilies, radii, sizes, spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: spacing.xs,
    minWidth: 46,
    paddingHorizontal: spacing.sm,
    // In the card's color, to set the badge apart from a long name below it.
    borderWidth: 3,
    borderRadius: radii.key,
    overflow: 'hidden',
    pointerEvents: 'none',
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    lineHeight: 26,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  besideHandle: { end: sizes.touchTarget },
});
