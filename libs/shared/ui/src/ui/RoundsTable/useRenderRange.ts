import { useCallback, useState } from 'react';

const OVERSCAN_ITEM_COUNT = 4;

/**
 * Virtualizes equally sized items along one axis; FlatList cannot do so along two.
 * The padding takes the space of the items outside the range.
 */
export function useRenderRange<Item>(
  items: readonly Item[],
  itemSize: number,
  viewportSize: number,
) {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const rangeLength =
    Math.ceil(viewportSize / itemSize) + 2 * OVERSCAN_ITEM_COUNT;
  const startIndex = Math.max(
    0,
    Math.min(
      firstVisibleIndex - OVERSCAN_ITEM_COUNT,
      items.length - rangeLength,
    ),
  );
  const renderedItems = items.slice(startIndex, startIndex + rangeLength);

  const setScrollOffset = useCallback(
    (offset: number) => setFirstVisibleIndex(Math.floor(offset / itemSize)),
    [itemSize],
  );

  return {
    renderedItems,
    leadingPadding: startIndex * itemSize,
    trailingPadding:
      (items.length - startIndex - renderedItems.length) * itemSize,
    setScrollOffset,
  };
}
