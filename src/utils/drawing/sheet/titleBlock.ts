import type { Job } from '../../api/generated/types.gen';
import type { PageItem } from './page';
import { createPanelBorder, createText } from './pageItems';
import type { Panel, SheetLayout } from './sheetLayout';
import type { SheetContext, SheetOptions } from './sheetOptions';
import { truncateText, wrapText } from './textLayout';

interface Cell {
  panel: Panel;
  caption: string;
  value: string;
  detail?: string;
  /** The width at the left of `panel` that the text leaves free. */
  indentPt?: number;
}

const PADDING_EM = 0.9;
const COMPANY_WIDTH_RATIO = 0.5;
const DRAWN_BY_WIDTH_RATIO = 0.42;
const DATE_WIDTH_RATIO = 0.32;

/** A value that does not fit on one line is set smaller, on two. */
function createCellItems(cell: Cell, emPt: number, { measureText }: SheetContext): PageItem[] {
  const { panel, caption, value, detail = '', indentPt = 0 } = cell;
  const x = panel.x + indentPt + PADDING_EM * emPt;
  const maxWidthPt = panel.widthPt - indentPt - 2 * PADDING_EM * emPt;
  const isOneLine = measureText(value, 1.6 * emPt) <= maxWidthPt;
  const fontSizePt = (isOneLine ? 1.6 : 1.05) * emPt;
  const lines = wrapText(value, { fontSizePt, maxWidthPt, measureText }, 2);
  const firstBaselineEm = lines.length > 1 ? 2.9 : 3.7;
  return [
    createText(caption, { x, y: panel.y + 1.5 * emPt }, { fontSizePt: 0.8 * emPt, ink: 'muted' }),
    ...lines.map((line, lineIndex) =>
      createText(
        line,
        { x, y: panel.y + (firstBaselineEm + 1.2 * lineIndex) * emPt },
        { fontSizePt, font: 'semiBold' },
      ),
    ),
    createText(
      truncateText(detail, { fontSizePt: emPt, maxWidthPt, measureText }),
      { x, y: panel.y + 5.4 * emPt },
      { fontSizePt: emPt },
    ),
  ].filter(({ text }) => text !== '');
}

function splitColumns(panel: Panel, leftWidthPt: number): [Panel, Panel] {
  return [
    { ...panel, widthPt: leftWidthPt },
    { ...panel, x: panel.x + leftWidthPt, widthPt: panel.widthPt - leftWidthPt },
  ];
}

export function createTitleBlockItems(
  { job, sheetNumber, options }: { job: Job; sheetNumber: number; options: SheetOptions },
  { titleBlock, plan, sidebar, fontSizePt: emPt }: SheetLayout,
  context: SheetContext,
): PageItem[] {
  const { translate } = context;
  const { company, licenseNumber, drawnBy, hasLogo } = options.titleBlock;
  const [left, right] = splitColumns(titleBlock, plan.widthPt);
  const [companyPanel, jobPanel] = splitColumns(left, plan.widthPt * COMPANY_WIDTH_RATIO);
  const [drawnByPanel, remainder] = splitColumns(right, sidebar.widthPt * DRAWN_BY_WIDTH_RATIO);
  const [datePanel, sheetPanel] = splitColumns(remainder, sidebar.widthPt * DATE_WIDTH_RATIO);
  const paddingPt = PADDING_EM * emPt;
  const logoPt = titleBlock.heightPt - 2 * paddingPt;
  const logo: PageItem = {
    type: 'logo',
    x: titleBlock.x + paddingPt,
    y: titleBlock.y + paddingPt,
    widthPt: 1.4 * logoPt,
    heightPt: logoPt,
  };
  const sheetCount = job.elements.length;
  const cells: Cell[] = [
    {
      panel: companyPanel,
      caption: translate('sheet.titleBlock.company'),
      value: company,
      detail: licenseNumber && translate('sheet.titleBlock.license', { licenseNumber }),
      indentPt: hasLogo ? logo.widthPt + paddingPt : 0,
    },
    {
      panel: jobPanel,
      caption: translate('sheet.titleBlock.job'),
      value: job.name,
      detail: [job.customerName, job.address || job.placeLabel].filter(Boolean).join(' · '),
    },
    { panel: drawnByPanel, caption: translate('sheet.titleBlock.drawnBy'), value: drawnBy },
    { panel: datePanel, caption: translate('sheet.titleBlock.date'), value: options.dateText },
    {
      panel: sheetPanel,
      caption: translate('sheet.titleBlock.sheet'),
      value: translate('sheet.titleBlock.sheetNumber', { sheetNumber, sheetCount }),
    },
  ];
  return [
    ...cells.flatMap((cell) => [
      createPanelBorder(cell.panel),
      ...createCellItems(cell, emPt, context),
    ]),
    ...(hasLogo ? [logo] : []),
  ];
}
