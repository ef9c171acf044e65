import type { Job } from '../../api/generated/types.gen';
import { getLocalNoon } from '../../i18n/calendarDate';
import { getPourDetails, getPourName } from '../../job/pours';
import { describeElement } from '../../takeoff/describeElement';
import type { PourOrder } from '../../takeoff/order/order';
import type { Takeoff } from '../../takeoff/takeoff';
import { describeLoads } from '../describeLoads';
import type { ExportContext } from '../exportContext';
import { listTakeoffRows } from '../listTakeoffRows';
import { TEXT_STYLES, type Section } from './reportLayout';
import { createTableHeader, createTableRow, createTotalRow, type Cell, type Column } from './table';

function listPourCells(job: Job, pour: PourOrder, context: ExportContext): Cell[] {
  const { translate, formatter } = context;
  const { date, mixNote } = getPourDetails(job.pours, pour.pourNumber);
  const dateText = date && translate('report.pours.date', { date: getLocalNoon(date) });
  return [
    {
      text: getPourName(job, pour.pourNumber, translate),
      detail: [dateText, mixNote ?? job.strengthNote].filter(Boolean).join(' · '),
    },
    {
      text: translate('common.truckCount', { count: pour.truckCount }),
      detail: describeLoads(pour.loads, context),
    },
    { text: formatter.formatVolume(pour.exactYd).text },
    { text: formatter.formatPercent(pour.wastePct) },
    { text: formatter.formatOrderedVolume(pour.orderedYd).text, style: TEXT_STYLES.strong },
  ];
}

export function createPoursSection(job: Job, takeoff: Takeoff, context: ExportContext): Section {
  const { translate, formatter } = context;
  const columns: Column[] = [
    { label: translate('report.pours.pour'), widthFraction: 0.36, anchor: 'start' },
    { label: translate('report.pours.loads'), widthFraction: 0.26, anchor: 'start' },
    { label: translate('report.pours.exact'), widthFraction: 0.14, anchor: 'end' },
    { label: translate('report.pours.waste'), widthFraction: 0.09, anchor: 'end' },
    { label: translate('report.pours.order'), widthFraction: 0.15, anchor: 'end' },
  ];
  const rows = takeoff.pours.map((pour) =>
    createTableRow(columns, listPourCells(job, pour, context), context),
  );
  const totalCells = [
    { text: translate('report.total') },
    { text: translate('common.truckCount', { count: takeoff.truckCount }) },
    { text: formatter.formatVolume(takeoff.exactYd).text },
    { text: '' },
    { text: formatter.formatOrderedVolume(takeoff.orderedYd).text },
  ];
  return {
    title: translate('results.order.title'),
    header: createTableHeader(columns),
    rows: rows.length > 1 ? [...rows, createTotalRow(columns, totalCells, context)] : rows,
  };
}

export function createElementsSection(job: Job, takeoff: Takeoff, context: ExportContext): Section {
  const { translate, formatter } = context;
  const columns: Column[] = [
    { label: translate('report.elements.element'), widthFraction: 0.36, anchor: 'start' },
    { label: translate('report.elements.size'), widthFraction: 0.22, anchor: 'start' },
    { label: translate('report.elements.pour'), widthFraction: 0.16, anchor: 'start' },
    { label: translate('report.elements.area'), widthFraction: 0.13, anchor: 'end' },
    { label: translate('report.elements.exact'), widthFraction: 0.13, anchor: 'end' },
  ];
  const rows = takeoff.elements.map((elementOrder) => {
    const { elementId, name, type, pourNumbers, areaSqFt, exactYd } = elementOrder;
    const element = job.elements.find(({ id }) => id === elementId);
    const typeName = translate(`elementEditor.typeNames.${type}`);
    const detail = type === 'steps' ? translate('report.elements.stepsDetail') : typeName;
    const cells = [
      { text: name, detail: detail === name ? '' : detail },
      { text: element ? describeElement(element, elementOrder, formatter, translate) : '' },
      { text: pourNumbers.map((pourNumber) => getPourName(job, pourNumber, translate)).join(', ') },
      { text: areaSqFt > 0 ? formatter.formatArea(areaSqFt).text : '' },
      { text: formatter.formatVolume(exactYd).text, style: TEXT_STYLES.strong },
    ];
    return createTableRow(columns, cells, context);
  });
  return { title: translate('report.elements.title'), header: createTableHeader(columns), rows };
}

export function createMaterialsSection(takeoff: Takeoff, context: ExportContext): Section {
  const { translate } = context;
  const columns: Column[] = [
    { label: translate('report.materials.item'), widthFraction: 0.36, anchor: 'start' },
    { label: translate('report.materials.detail'), widthFraction: 0.46, anchor: 'start' },
    { label: translate('report.materials.quantity'), widthFraction: 0.18, anchor: 'end' },
  ];
  const rows = listTakeoffRows(takeoff, context).map(({ label, detail, quantity }) => {
    const cells = [
      { text: label },
      { text: detail, style: TEXT_STYLES.muted },
      { text: quantity.text, style: TEXT_STYLES.strong },
    ];
    return createTableRow(columns, cells, context);
  });
  return { title: translate('results.materials.title'), header: createTableHeader(columns), rows };
}
