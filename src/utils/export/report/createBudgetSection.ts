import type { Budget } from '../../budget/calculateBudget';
import { describeBudgetLine, describeBudgetTotal } from '../../budget/describeBudget';
import type { ExportContext } from '../exportContext';
import { TEXT_STYLES, type Section } from './reportLayout';
import { createTableHeader, createTableRow, createTotalRow, type Column } from './table';

const TOTAL_COLUMNS: Column[] = [
  { label: '', widthFraction: 0.8, anchor: 'start' },
  { label: '', widthFraction: 0.2, anchor: 'end' },
];

export function createBudgetSection(budget: Budget, context: ExportContext): Section {
  const { translate, formatter } = context;
  const columns: Column[] = [
    { label: translate('report.budget.item'), widthFraction: 0.46, anchor: 'start' },
    { label: translate('report.budget.quantity'), widthFraction: 0.18, anchor: 'end' },
    { label: translate('report.budget.price'), widthFraction: 0.16, anchor: 'end' },
    { label: translate('report.budget.cost'), widthFraction: 0.2, anchor: 'end' },
  ];
  const rows = budget.lines.map((line) => {
    const text = describeBudgetLine(line, { t: translate, formatter });
    const cells = [
      { text: text.title },
      { text: text.quantity },
      { text: text.unitPrice },
      { text: text.amount, style: line.item ? TEXT_STYLES.strong : TEXT_STYLES.muted },
    ];
    return createTableRow(columns, cells, context);
  });
  const { amount, omissionNote } = describeBudgetTotal(budget, translate);
  const totalCells = [
    {
      text: translate(omissionNote ? 'budget.partialTotal' : 'budget.total'),
      detail: omissionNote ?? translate('budget.complete'),
    },
    { text: amount },
  ];
  return {
    title: translate('budget.title'),
    header: createTableHeader(columns),
    rows: rows.length > 0 ? [...rows, createTotalRow(TOTAL_COLUMNS, totalCells, context)] : [],
  };
}
