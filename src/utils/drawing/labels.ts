import type { Point } from '../geometry/point';
import type { Placement } from './annotationLayout';
import type { DrawingContext, TextEntity } from './drawing';
import { createTextBox } from './orientedBox';

/** Measured text that has no position yet. */
export type Label = Omit<TextEntity, 'center' | 'direction'>;

interface LabelContent {
  text: string;
  layer: keyof typeof LABEL_SIZES;
  targetId?: string;
}

const LABEL_SIZES = {
  dimension: { fontSizePt: 14, boxHeightPt: 20, paddingPt: 6 },
  diagonal: { fontSizePt: 13, boxHeightPt: 19, paddingPt: 6 },
  corner: { fontSizePt: 12, boxHeightPt: 14, paddingPt: 3 },
  note: { fontSizePt: 13, boxHeightPt: 19, paddingPt: 5 },
};

/** Directions within this x component of vertical read upward, whatever their rounding error. */
const VERTICAL_TOLERANCE = 1e-6;

export function createLabel(
  { text, layer, targetId }: LabelContent,
  { measureText }: DrawingContext,
): Label {
  const { fontSizePt, boxHeightPt, paddingPt } = LABEL_SIZES[layer];
  const boxWidthPt = Math.max(measureText(text, fontSizePt) + 2 * paddingPt, boxHeightPt);
  return { type: 'text', layer, targetId, text, fontSizePt, boxWidthPt, boxHeightPt };
}

/** Text reads from the bottom or from the right, as on a plan sheet. */
function getReadingDirection(direction: Point): Point {
  const isVertical = Math.abs(direction.x) < VERTICAL_TOLERANCE;
  const isReversed = isVertical ? direction.y < 0 : direction.x < 0;
  return isReversed ? { x: -direction.x, y: -direction.y } : direction;
}

/** Centers `label` on `center`, parallel to the unit vector `direction`. */
export function placeLabel(
  label: Label,
  center: Point,
  direction: Point,
  pointsPerFoot: number,
): Placement {
  const text = { ...label, center, direction: getReadingDirection(direction) };
  return { entities: [text], boxes: [createTextBox(text, pointsPerFoot)] };
}
