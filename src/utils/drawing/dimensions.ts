import type { Bounds } from '../geometry/bounds';
import { getEdgeMidpoint, type Edge } from '../geometry/edge';
import {
  interpolatePoint,
  measureDistanceFt,
  translatePoint,
  type LineSegment,
  type Point,
} from '../geometry/point';
import type { AnnotationLayout, Placement } from './annotationLayout';
import { getDirection, getRightNormal, rotateDirection } from './directions';
import type { Entity } from './drawing';
import { placeLabel, type Label } from './labels';
import { createSegmentBox } from './orientedBox';

export type Side = 'top' | 'right' | 'bottom' | 'left';

/** The margin that a side of the subject needs for one dimension string. */
export const DIMENSION_MARGIN_PT = 36;

/** From the subject to the center of a dimension's label. */
const LABEL_OFFSET_PT = 21;
/** From the subject to a dimension line that is too short to hold its label. */
const SHORT_LINE_OFFSET_PT = 7;
/** From an edge to the center of a label that has no dimension line. */
const EDGE_LABEL_OFFSET_PT = 13;
const TICK_LENGTH_PT = 10;
const TICK_WIDTH_PT = TICK_LENGTH_PT * Math.SQRT1_2;
const EXTENSION_GAP_PT = 4;
/** Shifts of a label along a short dimension line, as fractions of the label's width. */
const LABEL_SHIFT_RATIOS = [0, -0.25, 0.25, -0.5, 0.5];
/** An edge shorter than this fraction of its label could be mistaken for its neighbor. */
const MIN_EDGE_TO_LABEL_RATIO = 0.7;
/** Positions of a diagonal's label along it, in order of preference. */
const DIAGONAL_LABEL_RATIOS = [0.5, 0.28, 0.72];

/** The dimension lies to the right of `baseline`, whose ends are in line with those of `measured`. */
interface Dimension {
  measured: LineSegment;
  baseline: LineSegment;
  label: Label;
}

function placeDimensionLine(
  { measured, baseline, label }: Dimension,
  offsetPt: number,
  pointsPerFoot: number,
): Placement {
  const direction = getDirection(baseline);
  const normal = getRightNormal(direction);
  const tickDirection = rotateDirection(direction, Math.PI / 4);
  const movePoint = (point: Point, along: Point, distancePt: number): Point =>
    translatePoint(point, along, distancePt / pointsPerFoot);

  const line = {
    start: movePoint(baseline.start, normal, offsetPt),
    end: movePoint(baseline.end, normal, offsetPt),
  };
  const ticks = [line.start, line.end].map((point) => ({
    start: movePoint(point, tickDirection, -TICK_LENGTH_PT / 2),
    end: movePoint(point, tickDirection, TICK_LENGTH_PT / 2),
  }));
  const extensionLines = [
    { start: movePoint(measured.start, normal, EXTENSION_GAP_PT), end: line.start },
    { start: movePoint(measured.end, normal, EXTENSION_GAP_PT), end: line.end },
  ];
  return {
    entities: [
      { type: 'lineSet', layer: 'extensionLine', lines: extensionLines },
      { type: 'lineSet', layer: 'dimension', targetId: label.targetId, lines: [line, ...ticks] },
    ],
    boxes: [createSegmentBox(line, TICK_WIDTH_PT / pointsPerFoot)],
  };
}

/** Places a label to the right of `anchor` and `shiftPt` ahead of it, facing `direction`. */
function placeOffsetLabel(
  label: Label,
  { anchor, direction }: { anchor: Point; direction: Point },
  { offsetPt, shiftPt = 0 }: { offsetPt: number; shiftPt?: number },
  pointsPerFoot: number,
): Placement {
  const shifted = translatePoint(anchor, direction, shiftPt / pointsPerFoot);
  const center = translatePoint(shifted, getRightNormal(direction), offsetPt / pointsPerFoot);
  return placeLabel(label, center, direction, pointsPerFoot);
}

function placeDimension(
  dimension: Dimension,
  { lineOffsetPt, shiftPt }: { lineOffsetPt: number; shiftPt: number },
  pointsPerFoot: number,
): Placement {
  const { baseline, label } = dimension;
  const line = placeDimensionLine(dimension, lineOffsetPt, pointsPerFoot);
  const text = placeOffsetLabel(
    label,
    {
      anchor: interpolatePoint(baseline.start, baseline.end, 0.5),
      direction: getDirection(baseline),
    },
    { offsetPt: LABEL_OFFSET_PT, shiftPt },
    pointsPerFoot,
  );
  return { entities: [...line.entities, ...text.entities], boxes: [...line.boxes, ...text.boxes] };
}

function canHoldLabel({ start, end }: LineSegment, label: Label, pointsPerFoot: number): boolean {
  return measureDistanceFt(start, end) * pointsPerFoot >= label.boxWidthPt + TICK_WIDTH_PT;
}

/** The label within the dimension line, or no placement when the line is too short for that. */
function listInlinePlacements(dimension: Dimension, pointsPerFoot: number): Placement[] {
  return canHoldLabel(dimension.baseline, dimension.label, pointsPerFoot)
    ? [placeDimension(dimension, { lineOffsetPt: LABEL_OFFSET_PT, shiftPt: 0 }, pointsPerFoot)]
    : [];
}

function projectOntoSide(point: Point, bounds: Bounds, side: Side): Point {
  switch (side) {
    case 'top':
      return { x: point.x, y: bounds.maxY };
    case 'right':
      return { x: bounds.maxX, y: point.y };
    case 'bottom':
      return { x: point.x, y: bounds.minY };
    case 'left':
      return { x: bounds.minX, y: point.y };
  }
}

/**
 * Dimensions `measured` in the string outside one side of `bounds`. `measured` runs
 * counter-clockwise around `bounds`: left to right for the bottom side.
 */
export function drawSideDimension(
  { measured, bounds, side }: { measured: LineSegment; bounds: Bounds; side: Side },
  label: Label,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
): Entity[] {
  const baseline = {
    start: projectOntoSide(measured.start, bounds, side),
    end: projectOntoSide(measured.end, bounds, side),
  };
  const dimension = { measured, baseline, label };
  const inlineEntities = reserveFirstFit(listInlinePlacements(dimension, pointsPerFoot));
  if (inlineEntities.length > 0) {
    return inlineEntities;
  }
  return reserveFirstFit(
    LABEL_SHIFT_RATIOS.map((ratio) =>
      placeDimension(
        dimension,
        { lineOffsetPt: SHORT_LINE_OFFSET_PT, shiftPt: ratio * label.boxWidthPt },
        pointsPerFoot,
      ),
    ),
  );
}

/**
 * Dimensions `edge` parallel to itself, on its right. Where the dimension line does not fit, and
 * for an arc, the label stands alone on either side.
 */
export function drawAlignedDimension(
  edge: Edge,
  label: Label,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
): Entity[] {
  if (edge.lengthFt * pointsPerFoot < label.boxWidthPt * MIN_EDGE_TO_LABEL_RATIO) {
    return [];
  }
  const position = { anchor: getEdgeMidpoint(edge), direction: getDirection(edge) };
  return reserveFirstFit([
    ...(edge.arc
      ? []
      : listInlinePlacements({ measured: edge, baseline: edge, label }, pointsPerFoot)),
    ...[EDGE_LABEL_OFFSET_PT, LABEL_OFFSET_PT, -EDGE_LABEL_OFFSET_PT].map((offsetPt) =>
      placeOffsetLabel(label, position, { offsetPt }, pointsPerFoot),
    ),
  ]);
}

/** Draws nothing when `label` has no room: an unlabeled diagonal tells the user nothing. */
export function drawDiagonal(
  diagonal: LineSegment,
  label: Label,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
): Entity[] {
  if (!canHoldLabel(diagonal, label, pointsPerFoot)) {
    return [];
  }
  const direction = getDirection(diagonal);
  const text = reserveFirstFit(
    DIAGONAL_LABEL_RATIOS.map((ratio) =>
      placeLabel(
        label,
        interpolatePoint(diagonal.start, diagonal.end, ratio),
        direction,
        pointsPerFoot,
      ),
    ),
  );
  return text.length > 0
    ? [{ type: 'lineSet', layer: 'diagonal', lines: [diagonal] }, ...text]
    : [];
}
