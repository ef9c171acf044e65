import type { PaperSize } from './sheetOptions';

/** A rectangle on the page, located by its top left corner. */
export interface Panel {
  x: number;
  y: number;
  widthPt: number;
  heightPt: number;
}

export interface SheetLayout {
  page: Panel;
  border: Panel;
  plan: Panel;
  sidebar: Panel;
  titleBlock: Panel;
  /** The size of body text. Headings and paddings are multiples of it. */
  fontSizePt: number;
  /** Page points per point of a Drawing, whose labels are sized for a phone screen. */
  annotationScale: number;
}

const PAPERS = {
  letter: { widthPt: 792, heightPt: 612, sidebarPt: 224, fontSizePt: 7.5, annotationScale: 0.54 },
  tabloid: { widthPt: 1224, heightPt: 792, sidebarPt: 316, fontSizePt: 9.5, annotationScale: 0.66 },
};
const MARGIN_PT = 22;
const TITLE_BLOCK_HEIGHT_EM = 6.4;

export function createSheetLayout(paperSize: PaperSize, hasTitleBlock: boolean): SheetLayout {
  const { widthPt, heightPt, sidebarPt, fontSizePt, annotationScale } = PAPERS[paperSize];
  const border = {
    x: MARGIN_PT,
    y: MARGIN_PT,
    widthPt: widthPt - 2 * MARGIN_PT,
    heightPt: heightPt - 2 * MARGIN_PT,
  };
  const titleBlockPt = hasTitleBlock ? TITLE_BLOCK_HEIGHT_EM * fontSizePt : 0;
  const [body, titleBlock] = splitPanel(border, border.heightPt - titleBlockPt);
  const plan = { ...body, widthPt: body.widthPt - sidebarPt };
  const sidebar = { ...body, x: plan.x + plan.widthPt, widthPt: sidebarPt };
  const page = { x: 0, y: 0, widthPt, heightPt };
  return { page, border, plan, sidebar, titleBlock, fontSizePt, annotationScale };
}

/** Returns the top `topHeightPt` of `panel`, and the remainder. */
export function splitPanel(panel: Panel, topHeightPt: number): [Panel, Panel] {
  return [
    { ...panel, heightPt: topHeightPt },
    { ...panel, y: panel.y + topHeightPt, heightPt: panel.heightPt - topHeightPt },
  ];
}
