import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. The narrowest phone has 320. */
const MIN_TEXT_WIDTH = 300;

/** True when the system font scale leaves no room for decoration beside a row's text. */
export function useIsNarrowForText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
}
