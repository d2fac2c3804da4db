import { fontFamilies, sizes, spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

const BADGE_HEIGHT = 26;

export const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: spacing.sm,
    minWidth: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: BADGE_HEIGHT / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    lineHeight: BADGE_HEIGHT,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  besideHandle: { end: sizes.touchTarget },
});
