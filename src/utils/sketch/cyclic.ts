/** `index` wraps around both ends of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[((index % items.length) + items.length) % items.length];
  if (item === undefined) throw new RangeError('items must not be empty.');
  return item;
}

/** Returns `items` in the same cyclic order, beginning at `startIndex`. */
export function rotateItems<Item>(items: readonly Item[], startIndex: number): Item[] {
  return items.map((_, index) => getCyclicItem(items, startIndex + index));
}
