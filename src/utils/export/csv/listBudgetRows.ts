import { sumRoundedFigures } from '../../budget/budgetQuantities';
import type { Budget, BudgetLine } from '../../budget/calculateBudget';
import { describeBudgetTotal, getPriceTitle } from '../../budget/describeBudget';
import { formatMoney, formatPriceDigits } from '../../budget/money';
import { getDisplayUnit } from '../../budget/priceUnits';
import type { TextContext } from '../exportContext';
import type { CsvRow } from './csvRow';

function formatCost(cents: number | null, { translate }: TextContext): string {
  return cents === null ? translate('budget.notPriced') : formatMoney(cents).replace(/[$,]/g, '');
}

/** A priced line keeps the unit of its price, so that quantity times unit price is its cost. */
function createBudgetRow(line: BudgetLine, context: TextContext): CsvRow {
  const { translate, formatter } = context;
  const unit = line.item ? line.unit : getDisplayUnit(line.unit, formatter.unitSystem);
  const quantity = sumRoundedFigures(line.figures, unit);
  return {
    item: getPriceTitle(line.material, line.item, translate),
    quantity,
    unit: translate(`budget.quantities.${unit}`, { count: Number(quantity), value: '' }).trim(),
    unitPrice: line.item ? formatPriceDigits(line.item.price) : '',
    cost: formatCost(line.amountCents, context),
  };
}

/** Returns no rows when nothing is priced. */
export function listBudgetRows(budget: Budget, context: TextContext): CsvRow[] {
  if (budget.totalCents === null) return [];
  const { omissionNote } = describeBudgetTotal(budget, context.translate);
  return [
    ...budget.lines.map((line) => createBudgetRow(line, context)),
    {
      item: context.translate(omissionNote ? 'budget.partialTotal' : 'budget.total'),
      detail: omissionNote ?? '',
      cost: formatCost(budget.totalCents, context),
    },
  ];
}
