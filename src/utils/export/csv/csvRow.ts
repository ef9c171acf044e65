import type { Quantity } from '../../i18n/createFormatter';

export const CSV_COLUMNS = [
  'section',
  'item',
  'quantity',
  'unit',
  'detail',
  'unitPrice',
  'cost',
] as const;

/** The fields of a row other than its section. An omitted field is empty. */
export type CsvRow = Partial<Record<Exclude<(typeof CSV_COLUMNS)[number], 'section'>, string>>;

/** Drops the thousands separators, so that a spreadsheet reads the quantity as a number. */
export function splitQuantity({ value, unit }: Omit<Quantity, 'text'>): CsvRow {
  return { quantity: value.replace(/,/g, ''), unit };
}
