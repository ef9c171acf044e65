import type { Bounds } from '../geometry/bounds';
import { getEdgeMidpoint, type Edge } from '../geometry/edge';
import {
  interpolatePoint,
  measureDistanceFt,
  type LineSegment,
  type Point,
} from '../geometry/point';
import type { AnnotationLayout, Placement } from './annotationLayout';
import {
  placeDimension,
  placeOffsetLabel,
  TICK_WIDTH_PT,
  type Dimension,
  type DimensionOffsets,
} from './dimensionPlacement';
import { getDirection } from './directions';
import type { Entity } from './drawing';
import { placeLabel, type Label } from './labels';
import { createSegmentBox, doBoxesOverlap } from './orientedBox';

export type Side = 'top' | 'right' | 'bottom' | 'left';

/** The margin that a side of the subject needs for one dimension string. */
export const DIMENSION_MARGIN_PT = 36;

/** From the subject to the center of a dimension's label. */
const LABEL_OFFSET_PT = 21;
/** Label offsets of the first string, and of those stacked outside it when it is full. */
const STRING_OFFSETS_PT = [LABEL_OFFSET_PT, 49, 77];
/** From a dimension line that is too short to hold its label to the center of that label. */
const SHORT_LINE_GAP_PT = 14;
/** From an edge to the center of a label that has no dimension line. */
const EDGE_LABEL_OFFSET_PT = 13;
/** Shifts of a label along a short dimension line, as fractions of the label's width. */
const LABEL_SHIFT_RATIOS = [0, -0.25, 0.25, -0.5, 0.5];
/** An edge shorter than this fraction of its label could be mistaken for its neighbor. */
const MIN_EDGE_TO_LABEL_RATIO = 0.7;
/** Positions of a diagonal's label along it, in order of preference. */
const DIAGONAL_LABEL_RATIOS = [0.5, 0.28, 0.72, 0.39, 0.61, 0.17, 0.83];

function canHoldLabel({ start, end }: LineSegment, label: Label, pointsPerFoot: number): boolean {
  return measureDistanceFt(start, end) * pointsPerFoot >= label.boxWidthPt + TICK_WIDTH_PT;
}

/** The label within the dimension line, or no placement when the line is too short for that. */
function listInlinePlacements(dimension: Dimension, pointsPerFoot: number): Placement[] {
  const offsets = { lineOffsetPt: LABEL_OFFSET_PT, labelOffsetPt: LABEL_OFFSET_PT, shiftPt: 0 };
  return canHoldLabel(dimension.baseline, dimension.label, pointsPerFoot)
    ? [placeDimension(dimension, offsets, pointsPerFoot)]
    : [];
}

/** The label outside the dimension line, nearest to the subject first. */
function listShortLineOffsets(label: Label): DimensionOffsets[] {
  return STRING_OFFSETS_PT.flatMap((labelOffsetPt) =>
    LABEL_SHIFT_RATIOS.map((ratio) => ({
      lineOffsetPt: labelOffsetPt - SHORT_LINE_GAP_PT,
      labelOffsetPt,
      shiftPt: ratio * label.boxWidthPt,
    })),
  );
}

export function projectOntoSide(point: Point, bounds: Bounds, side: Side): Point {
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
  for (const offsets of listShortLineOffsets(label)) {
    const entities = reserveFirstFit([placeDimension(dimension, offsets, pointsPerFoot)]);
    if (entities.length > 0) {
      return entities;
    }
  }
  return [];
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

/**
 * Draws nothing when `label` has no room: an unlabeled diagonal tells the user nothing. The label
 * covers one of `avoidedLines` only if no position is clear of them.
 */
export function drawDiagonal(
  diagonal: LineSegment,
  label: Label,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
  avoidedLines: readonly LineSegment[] = [],
): Entity[] {
  if (!canHoldLabel(diagonal, label, pointsPerFoot)) {
    return [];
  }
  const direction = getDirection(diagonal);
  const placements = DIAGONAL_LABEL_RATIOS.map((ratio) =>
    placeLabel(
      label,
      interpolatePoint(diagonal.start, diagonal.end, ratio),
      direction,
      pointsPerFoot,
    ),
  );
  const avoidedBoxes = avoidedLines.map((line) => createSegmentBox(line, 0));
  const clearPlacements = placements.filter(({ boxes }) =>
    boxes.every((box) => !avoidedBoxes.some((avoidedBox) => doBoxesOverlap(avoidedBox, box))),
  );
  const text = reserveFirstFit([...clearPlacements, ...placements]);
  return text.length > 0
    ? [{ type: 'lineSet', layer: 'diagonal', lines: [diagonal] }, ...text]
    : [];
}
