import type { Ink, PageFont, PageItem, PathItem } from '../../drawing/sheet/page';
import { wrapText } from '../../drawing/sheet/textLayout';
import type { ExportContext } from '../exportContext';

export const PAGE_WIDTH_PT = 612;
export const PAGE_HEIGHT_PT = 792;
export const BORDER_MARGIN_PT = 27;
export const FOOTER_TOP_PT = 717;

export const CONTENT_LEFT_PT = 45;
export const CONTENT_RIGHT_PT = PAGE_WIDTH_PT - CONTENT_LEFT_PT;
export const CONTENT_WIDTH_PT = CONTENT_RIGHT_PT - CONTENT_LEFT_PT;
export const CONTENT_TOP_PT = 42;
export const CONTENT_BOTTOM_PT = FOOTER_TOP_PT - 10;

export interface TextStyle {
  fontSizePt: number;
  font: PageFont;
  ink: Ink;
}

export interface StyledText {
  text: string;
  style: TextStyle;
}

/** `measureText` measures the semibold font, and bold is up to this much wider. */
const BOLD_WIDTH_RATIO = 1.06;

export const TEXT_STYLES = {
  title: { fontSizePt: 24, font: 'bold', ink: 'line' },
  heading: { fontSizePt: 12, font: 'semiBold', ink: 'line' },
  label: { fontSizePt: 7, font: 'semiBold', ink: 'muted' },
  body: { fontSizePt: 10, font: 'medium', ink: 'line' },
  strong: { fontSizePt: 10, font: 'bold', ink: 'line' },
  muted: { fontSizePt: 10, font: 'medium', ink: 'muted' },
  detail: { fontSizePt: 8.5, font: 'medium', ink: 'muted' },
} satisfies Record<string, TextStyle>;

/** Full-width content that a page break never splits. */
export interface Block {
  heightPt: number;
  draw: (topPt: number) => PageItem[];
}

export interface Section {
  title: string;
  /** Repeated after each page break. */
  header?: Block;
  rows: Block[];
}

/** Returns the lines of `paragraphs`, each at most `widthPt` wide. Empty text has no line. */
export function wrapParagraphs(
  paragraphs: readonly StyledText[],
  widthPt: number,
  { measureText }: ExportContext,
): StyledText[] {
  return paragraphs.flatMap(({ text, style }) => {
    const maxWidthPt = style.font === 'bold' ? widthPt / BOLD_WIDTH_RATIO : widthPt;
    const lines = wrapText(text, { fontSizePt: style.fontSizePt, maxWidthPt, measureText });
    return lines.map((line) => ({ text: line, style }));
  });
}

export function createStroke(d: string, stroke: Ink, widthPt: number): PathItem {
  return { type: 'path', d, stroke, widthPt };
}

export function createFill(d: string, fill: Ink): PathItem {
  return { type: 'path', d, fill, widthPt: 0 };
}

/** A horizontal line across the content area. */
export function createContentRule(y: number, stroke: Ink, widthPt: number): PathItem {
  return createStroke(`M${CONTENT_LEFT_PT} ${y}H${CONTENT_RIGHT_PT}`, stroke, widthPt);
}

export function createBoxPath(x: number, y: number, widthPt: number, heightPt: number): string {
  return `M${x} ${y}h${widthPt}v${heightPt}h${-widthPt}Z`;
}
