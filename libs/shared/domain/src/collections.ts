/** Map.groupBy, which Node 20 lacks. Keeps the order of items within each key. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems) keyItems.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Returns a copy of items with the item at fromIndex moved to toIndex. */
export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, ...movedItems);
  return reorderedItems;
}
