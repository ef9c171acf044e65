import type { PriceItem } from '../../utils/api/generated/types.gen';
import type { PriceChanges } from './priceBookState';

/** A changed item keeps its index, and a new item is appended. */
export function applyPriceChanges(items: PriceItem[], changes: PriceChanges): PriceItem[] {
  const itemsById = new Map([...items, ...changes.changedItems].map((item) => [item.id, item]));
  for (const id of changes.deletedIds) itemsById.delete(id);
  return [...itemsById.values()];
}

/** Returns changes with the effect of `earlier` followed by `later`. */
export function mergePriceChanges(earlier: PriceChanges, later: PriceChanges): PriceChanges {
  const changedItems = applyPriceChanges(earlier.changedItems, later);
  const deletedIds = new Set([...earlier.deletedIds, ...later.deletedIds]);
  for (const { id } of changedItems) deletedIds.delete(id);
  return { changedItems, deletedIds: [...deletedIds] };
}

export function countPriceChanges({ changedItems, deletedIds }: PriceChanges): number {
  return changedItems.length + deletedIds.length;
}
