import type { Job } from '../../api/generated/types.gen';
import type { Budget } from '../../budget/calculateBudget';
import { getPourDetails, getPourName } from '../../job/pours';
import type { CuttingPattern } from '../../takeoff/rebar/rebar';
import type { Takeoff } from '../../takeoff/takeoff';
import { describeLoads } from '../describeLoads';
import type { TextContext } from '../exportContext';
import { listTakeoffRows } from '../listTakeoffRows';
import { CSV_COLUMNS, splitQuantity, type CsvRow } from './csvRow';
import { listBudgetRows } from './listBudgetRows';
import { writeCsv } from './writeCsv';

interface TakeoffCsvInput {
  job: Job;
  takeoff: Takeoff;
  budget: Budget;
  company: string;
}

function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function listJobRows({ job, company }: TakeoffCsvInput, { translate }: TextContext): CsvRow[] {
  return [
    { item: translate('exportFile.csv.name'), detail: job.name },
    { item: translate('exportFile.csv.company'), detail: company },
    { item: translate('exportFile.csv.customer'), detail: job.customerName },
    { item: translate('exportFile.csv.address'), detail: job.address },
    { item: translate('exportFile.csv.note'), detail: translate('results.disclaimer') },
  ].filter(({ detail }) => detail !== '');
}

function listPourRows({ job, takeoff }: TakeoffCsvInput, context: TextContext): CsvRow[] {
  const { translate, formatter } = context;
  return takeoff.pours.map((pour) => {
    const { date, mixNote } = getPourDetails(job.pours, pour.pourNumber);
    const volume = translate('exportFile.csv.volume', {
      exact: formatter.formatVolume(pour.exactYd).text,
      waste: formatter.formatPercent(pour.wastePct),
    });
    const loads = translate('exportFile.order.loads', {
      loads: describeLoads(pour.loads, context),
      trucks: translate('common.truckCount', { count: pour.truckCount }),
    });
    return {
      item: getPourName(job, pour.pourNumber, translate),
      ...splitQuantity(formatter.formatOrderedVolume(pour.orderedYd)),
      detail: joinDetails([volume, loads, mixNote ?? job.strengthNote, date]),
    };
  });
}

function listElementRows({ elements }: Takeoff, { translate, formatter }: TextContext): CsvRow[] {
  return elements.map(({ name, exactYd }) => ({
    item: name,
    ...splitQuantity(formatter.formatVolume(exactYd)),
    detail: translate('exportFile.csv.exact'),
  }));
}

function listMaterialRows(takeoff: Takeoff, context: TextContext): CsvRow[] {
  return listTakeoffRows(takeoff, context).map(({ label, quantity, detail }) => ({
    item: label,
    ...splitQuantity(quantity),
    detail,
  }));
}

function describePattern({ pieces, offcutFt }: CuttingPattern, context: TextContext): string {
  const { translate, formatter } = context;
  const cuts = pieces.map(({ count, lengthFt }) =>
    translate('cutList.pieces', { count, length: formatter.formatCompactLength(lengthFt) }),
  );
  const offcut =
    offcutFt > 0
      ? translate('cutList.offcut', { length: formatter.formatCompactLength(offcutFt) })
      : translate('cutList.noOffcut');
  return joinDetails([cuts.join(', '), offcut]);
}

function listCutRows({ rebar }: Takeoff, context: TextContext): CsvRow[] {
  return rebar.flatMap(({ barSize, cuttingPatterns }) =>
    cuttingPatterns.map((pattern) => ({
      item: context.translate('cutList.barSize', { barSize }),
      quantity: String(pattern.stickCount),
      unit: context.translate('results.rebar.stickUnit', { count: pattern.stickCount }),
      detail: describePattern(pattern, context),
    })),
  );
}

/** Returns one table, whose first column names each row's section so that it can be filtered. */
export function createTakeoffCsv(input: TakeoffCsvInput, context: TextContext): string {
  const { translate } = context;
  const { takeoff, budget } = input;
  const sections = [
    ['job', listJobRows(input, context)],
    ['pours', listPourRows(input, context)],
    ['elements', listElementRows(takeoff, context)],
    ['materials', listMaterialRows(takeoff, context)],
    ['cutList', listCutRows(takeoff, context)],
    ['budget', listBudgetRows(budget, context)],
  ] as const;
  const header = CSV_COLUMNS.map((column) => translate(`exportFile.csv.columns.${column}`));
  const rows = sections.flatMap(([sectionKey, sectionRows]) => {
    const section = translate(`exportFile.csv.sections.${sectionKey}`);
    return sectionRows.map((row) =>
      CSV_COLUMNS.map((column) => ({ section, ...row })[column] ?? ''),
    );
  });
  return writeCsv([header, ...rows]);
}
