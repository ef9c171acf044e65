import type { PriceItem, PriceMaterial } from '../api/generated/types.gen';
import { sumBy } from '../takeoff/arithmetic';
import type { Takeoff } from '../takeoff/takeoff';
import { getOtherFigure, listNeededMaterials, sumRoundedFigures } from './budgetQuantities';
import { listMaterialItems, listOtherItems } from './listMaterialItems';
import { multiplyToCents } from './money';
import {
  getItemUnit,
  getPriceUnit,
  MATERIAL_BASES,
  PRICE_UNITS,
  type PriceUnit,
} from './priceUnits';

export interface BudgetLine {
  material: PriceMaterial;
  /** Null when the material is not priced. */
  item: PriceItem | null;
  /** The unit of `item`, or else the material's imperial unit. */
  unit: PriceUnit;
  /** The rows that Results shows for the material, unrounded and in imperial units. */
  figures: number[];
  /** Null when the material is not priced. */
  amountCents: number | null;
}

export interface Budget {
  lines: BudgetLine[];
  /** The sum of the priced lines. Null when no line is priced. */
  totalCents: number | null;
  unpricedCount: number;
}

function createPricedLine(item: PriceItem, figures: number[]): BudgetLine {
  const unit = getItemUnit(item);
  const amountCents = multiplyToCents(sumRoundedFigures(figures, unit), item.price);
  return { material: item.material, item, unit, figures, amountCents };
}

/** Each line is multiplied in the unit of its price, so the unit setting never changes a total. */
export function calculateBudget(
  takeoff: Takeoff,
  priceItems: readonly PriceItem[],
  shortLoadYd: number,
): Budget {
  const materialLines = listNeededMaterials(takeoff, shortLoadYd).map(
    ({ material, figures }): BudgetLine => {
      const [item] = listMaterialItems(priceItems, material);
      if (item) return createPricedLine(item, figures);
      const unit = getPriceUnit(MATERIAL_BASES[material], 'imperial');
      return { material, item: null, unit, figures, amountCents: null };
    },
  );
  const otherLines = listOtherItems(priceItems).flatMap((item) => {
    const figure = getOtherFigure(takeoff, PRICE_UNITS[getItemUnit(item)].basis);
    return figure > 0 ? [createPricedLine(item, [figure])] : [];
  });

  const lines = [...materialLines, ...otherLines];
  const unpricedCount = lines.filter(({ item }) => item === null).length;
  const hasPricedLine = unpricedCount < lines.length;
  return {
    lines,
    totalCents: hasPricedLine ? sumBy(lines, ({ amountCents }) => amountCents ?? 0) : null,
    unpricedCount,
  };
}
