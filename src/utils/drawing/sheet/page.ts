/** A color by role. A `Palette` maps each role to a color. */
export type Ink = 'paper' | 'line' | 'muted' | 'rule' | 'concrete' | 'rebar';

export type PageFont = 'medium' | 'semiBold' | 'bold';

export interface PathItem {
  type: 'path';
  /** SVG path data. Holes are wound opposite to their outline, for the nonzero fill rule. */
  d: string;
  stroke?: Ink;
  fill?: Ink;
  widthPt: number;
  dashPt?: number[];
}

/** One line of text. `x` and `y` locate the anchor on the baseline. */
export interface TextItem {
  type: 'text';
  text: string;
  x: number;
  y: number;
  fontSizePt: number;
  font: PageFont;
  anchor: 'start' | 'middle' | 'end';
  /** Rotation about the anchor, clockwise on the page, as in SVG's `rotate`. */
  angleDeg: number;
  ink: Ink;
  opacity?: number;
}

/** The box in which the renderer centers the company logo at its own aspect ratio. */
export interface LogoItem {
  type: 'logo';
  x: number;
  y: number;
  widthPt: number;
  heightPt: number;
}

export type PageItem = PathItem | TextItem | LogoItem;

/** A page in points, with the origin at the top left and y down. Items are in paint order. */
export interface Page {
  title: string;
  widthPt: number;
  heightPt: number;
  items: PageItem[];
}
