import type { TFunction } from 'i18next';
import type { Contour } from '../geometry/contour';
import type { LineSegment, Point } from '../geometry/point';
import type { Formatter } from '../i18n/createFormatter';
import type { Frame, Viewport } from './frame';

/** A layer says what an entity means. Each renderer decides how a layer looks. */
export type Layer =
  | 'concrete'
  | 'rebar'
  | 'thickenedEdge'
  | 'outline'
  | 'unformedEdge'
  | 'incompleteOutline'
  | 'invalidOutline'
  | 'extensionLine'
  | 'diagonal'
  | 'dimension'
  | 'corner'
  /** A wall in plan, as a region. */
  | 'wall'
  /** An edge below the cut plane, such as a footing in plan. */
  | 'hidden'
  /** Between the ends of an outline that does not close. */
  | 'gap'
  /** The surface of the ground. */
  | 'grade'
  /** One bar in a section: a line along the cut plane, or a circle across it. */
  | 'bar'
  | 'bolt'
  /** A sawn control joint. */
  | 'joint'
  /** A note and its leader line. */
  | 'note';

interface EntityBase {
  layer: Layer;
  /** Entities that share an ID are highlighted and pressed as one. */
  targetId?: string;
}

/** Any number of straight lines, which render as one node. */
export interface LineSetEntity extends EntityBase {
  type: 'lineSet';
  lines: readonly LineSegment[];
}

export interface PolylineEntity extends EntityBase {
  type: 'polyline';
  contour: Contour;
  isClosed: boolean;
}

/** An area filled by the even-odd rule, so an inner contour is a hole. */
export interface RegionEntity extends EntityBase {
  type: 'region';
  contours: readonly Contour[];
}

export interface CircleEntity extends EntityBase {
  type: 'circle';
  center: Point;
  radiusFt: number;
}

/** One line of text, centered in a box that masks whatever lies below it. */
export interface TextEntity extends EntityBase {
  type: 'text';
  text: string;
  center: Point;
  /** The unit vector along the baseline. */
  direction: Point;
  fontSizePt: number;
  boxWidthPt: number;
  boxHeightPt: number;
}

export type Entity = LineSetEntity | PolylineEntity | RegionEntity | CircleEntity | TextEntity;

/** Coordinates are model feet with y up. `entities` are in paint order. */
export interface Drawing {
  frame: Frame;
  entities: Entity[];
}

export interface DrawingContext {
  viewport: Viewport;
  translate: TFunction;
  formatter: Formatter;
  /** Returns the advance width of `text` in points. */
  measureText: (text: string, fontSizePt: number) => number;
}
