import type { TextItem } from '../../drawing/sheet/page';
import { createText } from '../../drawing/sheet/pageItems';
import { sumBy } from '../../takeoff/arithmetic';
import type { ExportContext } from '../exportContext';
import {
  CONTENT_LEFT_PT,
  CONTENT_WIDTH_PT,
  createBoxPath,
  createFill,
  createContentRule,
  TEXT_STYLES,
  wrapParagraphs,
  type Block,
  type StyledText,
  type TextStyle,
} from './reportLayout';

export interface Column {
  label: string;
  /** The fraction of the content width. The columns of a table sum to 1. */
  widthFraction: number;
  anchor: 'start' | 'end';
}

export interface Cell {
  text: string;
  style?: TextStyle;
  /** Smaller lines under `text`. */
  detail?: string;
}

const HEADER_HEIGHT_PT = 14;
const LINE_HEIGHT_PT = 11.5;
const ROW_PADDING_PT = 7;
const FIRST_BASELINE_PT = 12.5;
const CELL_PADDING_PT = 5;

/** The left edge and width of the text area of the column at `columnIndex`. */
export function getColumnBox(
  columns: readonly Column[],
  columnIndex: number,
): { leftPt: number; widthPt: number } {
  const startFraction = sumBy(columns.slice(0, columnIndex), (column) => column.widthFraction);
  return {
    leftPt: CONTENT_LEFT_PT + startFraction * CONTENT_WIDTH_PT + CELL_PADDING_PT,
    widthPt: (columns[columnIndex]?.widthFraction ?? 0) * CONTENT_WIDTH_PT - 2 * CELL_PADDING_PT,
  };
}

function createCellText(
  columns: readonly Column[],
  columnIndex: number,
  line: StyledText,
  y: number,
): TextItem {
  const { leftPt, widthPt } = getColumnBox(columns, columnIndex);
  const anchor = columns[columnIndex]?.anchor ?? 'start';
  return createText(
    line.text,
    { x: anchor === 'end' ? leftPt + widthPt : leftPt, y },
    { ...line.style, anchor },
  );
}

export function createTableHeader(columns: readonly Column[]): Block {
  return {
    heightPt: HEADER_HEIGHT_PT,
    draw: (topPt) => [
      ...columns.map(({ label }, index) => {
        const line = { text: label.toUpperCase(), style: TEXT_STYLES.label };
        return createCellText(columns, index, line, topPt + 10);
      }),
      createContentRule(topPt + HEADER_HEIGHT_PT, 'rule', 0.5),
    ],
  };
}

/** A row as tall as its longest cell, whose text wraps to the width of its column. */
export function createTableRow(
  columns: readonly Column[],
  cells: readonly Cell[],
  context: ExportContext,
): Block {
  const linesByColumn = cells.map(({ text, style = TEXT_STYLES.body, detail = '' }, index) => {
    const paragraphs = [
      { text, style },
      { text: detail, style: TEXT_STYLES.detail },
    ];
    return wrapParagraphs(paragraphs, getColumnBox(columns, index).widthPt, context);
  });
  const lineCount = Math.max(...linesByColumn.map((lines) => lines.length));
  const heightPt = lineCount * LINE_HEIGHT_PT + ROW_PADDING_PT;
  return {
    heightPt,
    draw: (topPt) => [
      ...linesByColumn.flatMap((lines, columnIndex) =>
        lines.map((line, lineIndex) => {
          const y = topPt + FIRST_BASELINE_PT + lineIndex * LINE_HEIGHT_PT;
          return createCellText(columns, columnIndex, line, y);
        }),
      ),
      createContentRule(topPt + heightPt, 'rule', 0.5),
    ],
  };
}

/** A shaded row in bold. */
export function createTotalRow(
  columns: readonly Column[],
  cells: readonly Cell[],
  context: ExportContext,
): Block {
  const boldCells = cells.map((cell) => ({ ...cell, style: TEXT_STYLES.strong }));
  const { heightPt, draw } = createTableRow(columns, boldCells, context);
  return {
    heightPt,
    draw: (topPt) => [
      createFill(createBoxPath(CONTENT_LEFT_PT, topPt, CONTENT_WIDTH_PT, heightPt), 'concrete'),
      ...draw(topPt),
    ],
  };
}
