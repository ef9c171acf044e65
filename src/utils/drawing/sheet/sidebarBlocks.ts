import type { PageItem } from './page';
import { createPanelBorder, createRule, createText } from './pageItems';
import type { Panel, SheetLayout } from './sheetLayout';
import type { SheetContext } from './sheetOptions';
import type { QuantityRow } from './sidebarContent';
import { wrapText } from './textLayout';

/** Measured content that has no vertical position yet. */
export interface SidebarBlock {
  heightPt: number;
  createItems: (panel: Panel) => PageItem[];
}

const PADDING_EM = 1.3;
const HEADING_BASELINE_EM = 2.1;
const ROW_PITCH_EM = 1.7;
const LINE_PITCH_EM = 1.35;
const NOTE_INDENT_EM = 1.2;

function createHeading(title: string, panel: Panel, emPt: number): PageItem[] {
  const position = { x: panel.x + PADDING_EM * emPt, y: panel.y + HEADING_BASELINE_EM * emPt };
  return [
    createPanelBorder(panel),
    createText(title, position, { fontSizePt: 1.15 * emPt, font: 'bold' }),
  ];
}

export function createQuantitiesBlock(
  rows: readonly QuantityRow[],
  { fontSizePt }: SheetLayout,
  { translate }: SheetContext,
): SidebarBlock {
  const paddingPt = PADDING_EM * fontSizePt;
  const getBaselinePt = (rowNumber: number): number =>
    (HEADING_BASELINE_EM + rowNumber * ROW_PITCH_EM) * fontSizePt;
  return {
    heightPt: getBaselinePt(rows.length) + paddingPt,
    createItems: (panel) => [
      ...createHeading(translate('sheet.quantities.title'), panel, fontSizePt),
      ...rows.flatMap(({ label, value }, rowIndex) => {
        const x = panel.x + paddingPt;
        const y = panel.y + getBaselinePt(rowIndex + 1);
        const widthPt = panel.widthPt - 2 * paddingPt;
        return [
          createRule({ x, y: y - 1.2 * fontSizePt }, widthPt, 0.4, 'rule'),
          createText(label, { x, y }, { fontSizePt }),
          createText(value, { x: x + widthPt, y }, { fontSizePt, font: 'semiBold', anchor: 'end' }),
        ];
      }),
    ],
  };
}

export function createNotesBlock(
  notes: readonly string[],
  { fontSizePt, sidebar }: SheetLayout,
  { translate, measureText }: SheetContext,
): SidebarBlock {
  const paddingPt = PADDING_EM * fontSizePt;
  const indentPt = NOTE_INDENT_EM * fontSizePt;
  const maxWidthPt = sidebar.widthPt - 2 * paddingPt - indentPt;
  const lines = notes.flatMap((note, noteIndex) =>
    wrapText(note, { fontSizePt, maxWidthPt, measureText }).map((text, lineIndex) => ({
      text,
      marker: lineIndex === 0 ? `${noteIndex + 1}.` : null,
    })),
  );
  const getBaselinePt = (lineNumber: number): number =>
    (HEADING_BASELINE_EM + 0.3 + lineNumber * LINE_PITCH_EM) * fontSizePt;
  return {
    heightPt: getBaselinePt(lines.length) + paddingPt,
    createItems: (panel) => [
      ...createHeading(translate('sheet.notes.title'), panel, fontSizePt),
      ...lines.flatMap(({ text, marker }, lineIndex) => {
        const x = panel.x + paddingPt;
        const y = panel.y + getBaselinePt(lineIndex + 1);
        return [
          ...(marker ? [createText(marker, { x, y }, { fontSizePt })] : []),
          createText(text, { x: x + indentPt, y }, { fontSizePt }),
        ];
      }),
    ],
  };
}
