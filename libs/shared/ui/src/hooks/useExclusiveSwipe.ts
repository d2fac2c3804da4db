import { useRef, useState } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

let openRowRef: { current: SwipeableMethods | null } | null = null;

function replaceOpenRow(rowRef: typeof openRowRef): void {
  if (openRowRef !== rowRef) openRowRef?.current?.close();
  openRowRef = rowRef;
}

export function closeOpenRow(): void {
  replaceOpenRow(null);
}

/** Tracks whether a row's actions are revealed, and closes the previous row when one opens. */
export function useExclusiveSwipe() {
  const rowRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleOpen = () => {
    replaceOpenRow(rowRef);
    setIsRevealed(true);
  };

  return {
    rowRef,
    isRevealed,
    handleOpen,
    handleClose: () => setIsRevealed(false),
  };
}
