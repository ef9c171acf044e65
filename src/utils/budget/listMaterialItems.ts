import type { PriceItem } from '../api/generated/types.gen';
import { convertToImperialPrice } from './money';
import { getItemUnit, type CountedMaterial } from './priceUnits';

function compareIds(first: PriceItem, second: PriceItem): number {
  return first.id < second.id ? -1 : 1;
}

function comparePrices(first: PriceItem, second: PriceItem): number {
  return convertToImperialPrice(first.price, getItemUnit(first)).compare(
    convertToImperialPrice(second.price, getItemUnit(second)),
  );
}

/**
 * The items of `material`, highest price first. Two offline phones can each create one; budgets
 * use the first, so every phone gets the same total and it errs high.
 */
export function listMaterialItems(
  items: readonly PriceItem[],
  material: CountedMaterial,
): PriceItem[] {
  return items
    .filter((item) => item.material === material)
    .sort((first, second) => comparePrices(second, first) || compareIds(first, second));
}

/** The `other` items, by label. */
export function listOtherItems(items: readonly PriceItem[]): PriceItem[] {
  return items
    .filter((item) => item.material === 'other')
    .sort((first, second) => first.label.localeCompare(second.label) || compareIds(first, second));
}
