import { spacing } from '@fivebar/shared-theme';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Size } from '../layout/cardLayout';

const ESTIMATED_HEIGHT_RATIO = 0.7;

/** Returns the size of the area for cards: estimated from the window until onLayout reports it. */
export function useViewportSize() {
  const frame = useSafeAreaFrame();
  const [viewport, setViewport] = useState<Size>({
    width: frame.width - 2 * spacing.md,
    height: frame.height * ESTIMATED_HEIGHT_RATIO,
  });

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can be laid out with no size.
    if (layout.height === 0) return;
    setViewport({
      width: layout.width - 2 * spacing.md,
      height: layout.height,
    });
  };

  return { viewport, onLayout };
}
