/** The job document's limit on the entries of any list. */
export const MAX_LIST_LENGTH = 200;

export function insertAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function replaceAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, otherIndex) => otherIndex !== index);
}
