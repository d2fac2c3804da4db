import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 500;

/** True in phone landscape and in split-screen windows of a similar height. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
