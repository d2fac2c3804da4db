import { sizes } from '@fivebar/shared-theme';
import { useIsShortWindow } from '@fivebar/shared-ui';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const KEY_ROW_COUNT = 4;
const MAX_KEY_HEIGHT = 56;
const MIN_REGULAR_HEIGHT = 640;

/** The height of everything in the sheet but the keys, by layout variant. */
const RESERVED_HEIGHTS = { regular: 436, compact: 316, twoColumn: 116 };

type LayoutVariant = keyof typeof RESERVED_HEIGHTS;

/** Chooses the variant and the key height with which the sheet fits without scrolling. */
export function useKeypadLayout(): {
  variant: LayoutVariant;
  keyHeight: number;
  isDisplayCompact: boolean;
} {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useIsShortWindow() && width > height;
  const safeHeight = height - insets.top - insets.bottom;

  const stackedVariant =
    safeHeight < MIN_REGULAR_HEIGHT ? 'compact' : 'regular';
  const variant = isLandscapePhone ? 'twoColumn' : stackedVariant;
  const rowHeight = (safeHeight - RESERVED_HEIGHTS[variant]) / KEY_ROW_COUNT;
  const keyHeight = Math.min(
    MAX_KEY_HEIGHT,
    Math.max(sizes.touchTarget, Math.floor(rowHeight)),
  );
  // Beside keys of full height, the display's column has room for its regular size.
  const isDisplayCompact = isLandscapePhone
    ? keyHeight < MAX_KEY_HEIGHT
    : variant === 'compact';
  return { variant, keyHeight, isDisplayCompact };
}
