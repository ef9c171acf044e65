import type { TFunction } from 'i18next';
import type { PriceItem, PriceMaterial } from '../api/generated/types.gen';
import type { WorkingContext } from '../takeoff/working/working';
import { groupThousands } from '../units/formatDecimal';
import { sumRoundedFigures } from './budgetQuantities';
import type { Budget, BudgetLine } from './calculateBudget';
import { formatMoney, formatPrice } from './money';
import { getDisplayUnit, type PriceUnit } from './priceUnits';

export interface BudgetLineText {
  title: string;
  /** "8.00 yd³", in the unit of the price, so that it multiplies out to `amount`. */
  quantity: string;
  /** "$165.00". Empty when the material is not priced. */
  unitPrice: string;
  /** "$1,320.00" or "Not priced". */
  amount: string;
  /** "8.00 yd³ × $165.00", led by the reader's own unit where the price has another. */
  detail: string;
}

export interface BudgetTotalText {
  /** "$1,320.00" or "Not priced". */
  amount: string;
  /** Names the materials that `amount` leaves out. Null when there are none. */
  omissionNote: string | null;
}

export function getPriceTitle(
  material: PriceMaterial,
  item: PriceItem | null,
  t: TFunction,
): string {
  return material === 'other' && item ? item.label : t(`budget.materials.${material}`);
}

function formatQuantity(figures: readonly number[], unit: PriceUnit, t: TFunction): string {
  const quantity = sumRoundedFigures(figures, unit);
  return t(`budget.quantities.${unit}`, {
    count: Number(quantity),
    value: groupThousands(quantity),
  });
}

function formatAmount(cents: number | null, t: TFunction): string {
  return cents === null ? t('budget.notPriced') : formatMoney(cents);
}

export function describeBudgetLine(
  { material, item, unit, figures, amountCents }: BudgetLine,
  { t, formatter }: WorkingContext,
): BudgetLineText {
  const title = getPriceTitle(material, item, t);
  const amount = formatAmount(amountCents, t);
  const displayUnit = getDisplayUnit(unit, formatter.unitSystem);
  const displayQuantity = formatQuantity(figures, displayUnit, t);
  if (!item) {
    return { title, quantity: displayQuantity, unitPrice: '', amount, detail: displayQuantity };
  }

  const quantity = formatQuantity(figures, unit, t);
  const unitPrice = formatPrice(item.price);
  const detail = t(displayUnit === unit ? 'budget.product' : 'budget.convertedProduct', {
    displayQuantity,
    quantity,
    unitPrice,
  });
  return { title, quantity, unitPrice, amount, detail };
}

export function describeBudgetTotal({ lines, totalCents }: Budget, t: TFunction): BudgetTotalText {
  const names = lines
    .filter(({ item }) => item === null)
    .map(({ material }) => getPriceTitle(material, null, t).toLowerCase());
  return {
    amount: formatAmount(totalCents, t),
    omissionNote:
      names.length > 0
        ? t('budget.leavesOut', { count: names.length, names: names.join(', ') })
        : null,
  };
}
