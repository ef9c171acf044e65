import type { Point } from '../../geometry/point';
import type { Ink, PathItem, TextItem } from './page';
import type { Panel } from './sheetLayout';

type TextStyle = Pick<TextItem, 'fontSizePt'> &
  Partial<Pick<TextItem, 'font' | 'anchor' | 'angleDeg' | 'ink' | 'opacity'>>;

/** The height of a capital letter, as a fraction of the font size. */
export const CAP_HEIGHT_EM = 0.7;

export function createText(text: string, { x, y }: Point, style: TextStyle): TextItem {
  const defaults = { font: 'medium', anchor: 'start', angleDeg: 0, ink: 'line' } as const;
  return { type: 'text', text, x, y, ...defaults, ...style };
}

export function createRule(start: Point, lengthPt: number, widthPt: number, stroke: Ink): PathItem {
  const d = `M${start.x} ${start.y}L${start.x + lengthPt} ${start.y}`;
  return { type: 'path', d, stroke, widthPt };
}

export function createBox(panel: Panel, widthPt: number, fill?: Ink): PathItem {
  const { x, y } = panel;
  const right = x + panel.widthPt;
  const bottom = y + panel.heightPt;
  const d = `M${x} ${y}L${right} ${y}L${right} ${bottom}L${x} ${bottom}Z`;
  return { type: 'path', d, stroke: 'line', fill, widthPt };
}

export function createPanelBorder(panel: Panel): PathItem {
  return createBox(panel, 0.8);
}

export function createCircle({ x, y }: Point, radiusPt: number): PathItem {
  const arc = `A${radiusPt} ${radiusPt} 0 0 0`;
  const d = `M${x - radiusPt} ${y}${arc} ${x + radiusPt} ${y}${arc} ${x - radiusPt} ${y}Z`;
  return { type: 'path', d, stroke: 'line', widthPt: 0.9 };
}
