import { getEdgeBounds, type Bounds } from '../../../geometry/bounds';
import {
  createEdge,
  getEdgeMidpoint,
  listEdgeExtremePoints,
  type Edge,
} from '../../../geometry/edge';
import {
  measureDistanceFt,
  translatePoint,
  type LineSegment,
  type Point,
} from '../../../geometry/point';
import { placeDimension, TICK_WIDTH_PT, type DimensionOffsets } from '../../dimensionPlacement';
import { drawAlignedDimension, drawDiagonal, projectOntoSide, type Side } from '../../dimensions';
import { getDirection, getDotProduct, getEdgeNormal } from '../../directions';
import type { Entity } from '../../drawing';
import { createUniformMargins } from '../../frame';
import { createLabel, type Label } from '../../labels';
import { drawLeaderLabel, type Annotator } from './callouts';

/** Room on each side for a string of edges and an overall dimension. */
export const PLAN_MARGINS = createUniformMargins(68);
export const EDGE_STRING_OFFSET_PT = 24;
export const OVERALL_STRING_OFFSET_PT = 54;

const SIDES: readonly Side[] = ['bottom', 'left', 'top', 'right'];
const SIDE_NORMALS: Record<Side, Point> = {
  bottom: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
const TOLERANCE = 1e-6;
/** From a dimension line that is too short for its label to the center of that label. */
const SHORT_LINE_GAP_PT = 14;
const LABEL_SHIFT_RATIOS = [0, -0.35, 0.35, -0.6, 0.6];

function createLengthLabel(lengthFt: number, { context }: Annotator): Label {
  const text = context.formatter.formatPlanLength(lengthFt);
  return createLabel({ text, layer: 'dimension' }, context);
}

function listLabelOffsets(
  lengthPt: number,
  label: Label,
  lineOffsetPt: number,
): DimensionOffsets[] {
  const inlineShiftsPt = [0, -lengthPt / 4, lengthPt / 4].filter(
    (shiftPt) => lengthPt - 2 * Math.abs(shiftPt) >= label.boxWidthPt + TICK_WIDTH_PT,
  );
  return [
    ...inlineShiftsPt.map((shiftPt) => ({ lineOffsetPt, labelOffsetPt: lineOffsetPt, shiftPt })),
    ...LABEL_SHIFT_RATIOS.map((ratio) => ({
      lineOffsetPt,
      labelOffsetPt: lineOffsetPt + SHORT_LINE_GAP_PT,
      shiftPt: ratio * label.boxWidthPt,
    })),
  ];
}

/** Dimensions `measured`, which runs counter-clockwise around `bounds`, `offsetPt` outside `side`. */
export function drawStringDimension(
  {
    measured,
    bounds,
    side,
    offsetPt,
  }: { measured: LineSegment; bounds: Bounds; side: Side; offsetPt: number },
  annotator: Annotator,
  text?: string,
): Entity[] {
  const { pointsPerFoot, reserveFirstFit } = annotator.layout;
  const baseline = {
    start: projectOntoSide(measured.start, bounds, side),
    end: projectOntoSide(measured.end, bounds, side),
  };
  const lengthFt = measureDistanceFt(baseline.start, baseline.end);
  const label = text
    ? createLabel({ text, layer: 'dimension' }, annotator.context)
    : createLengthLabel(lengthFt, annotator);
  return reserveFirstFit(
    listLabelOffsets(lengthFt * pointsPerFoot, label, offsetPt).map((offsets) =>
      placeDimension({ measured, baseline, label }, offsets, pointsPerFoot),
    ),
  );
}

/** A dimension on `segment` itself, whose line may touch the edges that it measures between. */
export function drawInteriorDimension(segment: LineSegment, annotator: Annotator): Entity[] {
  const { pointsPerFoot, reserveFirstFit } = annotator.layout;
  const lengthFt = measureDistanceFt(segment.start, segment.end);
  const label = createLengthLabel(lengthFt, annotator);
  return reserveFirstFit(
    listLabelOffsets(lengthFt * pointsPerFoot, label, 0).map((offsets) => {
      const dimension = { measured: segment, baseline: segment, label };
      const { entities, boxes } = placeDimension(dimension, offsets, pointsPerFoot);
      return { entities, boxes: boxes.slice(-1) };
    }),
  );
}

/** The side that `edge` faces squarely, with no other edge in between. */
function findFacingSide(edge: Edge, edges: readonly Edge[]): Side | undefined {
  const normal = getEdgeNormal(edge, 0);
  const side = SIDES.find((key) => getDotProduct(SIDE_NORMALS[key], normal) > 1 - TOLERANCE);
  if (!side || edge.arc) return undefined;
  const direction = getDirection(edge);
  const isObstructed = edges.some((other) => {
    const offsets = listEdgeExtremePoints(other).map((point) =>
      translatePoint(point, edge.start, -1),
    );
    const alongFt = offsets.map((offset) => getDotProduct(offset, direction));
    return (
      Math.max(...alongFt) > TOLERANCE &&
      Math.min(...alongFt) < edge.lengthFt - TOLERANCE &&
      offsets.every((offset) => getDotProduct(offset, normal) > TOLERANCE)
    );
  });
  return isObstructed ? undefined : side;
}

/** Beside the edge where there is room, and otherwise at the end of a leader. */
function drawLocalDimension(edge: Edge, clearanceFt: number, annotator: Annotator): Entity[] {
  const { layout, context } = annotator;
  const { formatPlanLength } = context.formatter;
  const length = formatPlanLength(edge.lengthFt);
  const text = edge.arc
    ? context.translate('sheet.labels.arc', { length, radius: formatPlanLength(edge.arc.radiusFt) })
    : length;
  const label = createLabel({ text, layer: 'dimension' }, context);
  const normal = getEdgeNormal(edge, 0.5);
  const clearEdge = createEdge(
    translatePoint(edge.start, normal, clearanceFt),
    translatePoint(edge.end, normal, clearanceFt),
    edge.bulge,
  );
  const aligned = drawAlignedDimension(clearEdge, label, layout);
  return aligned.length > 0
    ? aligned
    : drawLeaderLabel(label, getEdgeMidpoint(edge), normal, layout);
}

/** Between the extreme points of `edges` along `side`, taking those nearest to it. */
function getOverallSegment(edges: readonly Edge[], side: Side): LineSegment {
  const normal = SIDE_NORMALS[side];
  const points = edges.flatMap(listEdgeExtremePoints);
  const findExtremePoint = (sign: number): Point => {
    const getRank = (point: Point): number =>
      sign * (normal.x * point.y - normal.y * point.x) + TOLERANCE * getDotProduct(point, normal);
    return points.reduce((best, point) => (getRank(point) > getRank(best) ? point : best));
  };
  return { start: findExtremePoint(-1), end: findExtremePoint(1) };
}

/** The overall length and width, except one that a single straight edge already states. */
export function drawOverallDimensions(
  edges: readonly Edge[],
  bounds: Bounds,
  annotator: Annotator,
): Entity[] {
  const { minX, minY, maxX, maxY } = getEdgeBounds(edges);
  const extents = [
    { side: 'bottom', axis: 'x', extentFt: maxX - minX },
    { side: 'left', axis: 'y', extentFt: maxY - minY },
  ] as const;
  return extents.flatMap(({ side, axis, extentFt }) => {
    const isStated = edges.some(
      ({ start, end, arc, lengthFt }) =>
        !arc &&
        Math.abs(end[axis] - start[axis]) > extentFt - TOLERANCE &&
        lengthFt < extentFt + TOLERANCE,
    );
    if (isStated || extentFt < TOLERANCE) return [];
    const measured = getOverallSegment(edges, side);
    return drawStringDimension(
      { measured, bounds, side, offsetPt: OVERALL_STRING_OFFSET_PT },
      annotator,
    );
  });
}

/**
 * Dimensions every edge and the overall size. The outside is to the right of each edge, and the
 * drawing extends `clearanceFt` beyond the edges, to `bounds`.
 */
export function drawOutlineDimensions(
  edges: readonly Edge[],
  { bounds, clearanceFt }: { bounds: Bounds; clearanceFt: number },
  annotator: Annotator,
): Entity[] {
  const overall = drawOverallDimensions(edges, bounds, annotator);
  const strings = edges.map((measured) => {
    const side = findFacingSide(measured, edges);
    return side
      ? drawStringDimension({ measured, bounds, side, offsetPt: EDGE_STRING_OFFSET_PT }, annotator)
      : [];
  });
  const local = edges
    .filter((_, edgeIndex) => strings[edgeIndex]?.length === 0)
    .flatMap((edge) => drawLocalDimension(edge, clearanceFt, annotator));
  return [...overall, ...strings.flat(), ...local];
}

/** The longest `maxCount` diagonals from `origin` to `corners`. */
export function drawDiagonals(
  origin: Point,
  corners: readonly Point[],
  maxCount: number,
  { layout, context }: Annotator,
): Entity[] {
  return corners
    .map((corner) => createEdge(origin, corner))
    .sort((first, second) => second.lengthFt - first.lengthFt)
    .slice(0, maxCount)
    .flatMap((diagonal) => {
      const length = context.formatter.formatPlanLength(diagonal.lengthFt);
      const text = context.translate('sheet.labels.diagonal', { length });
      return drawDiagonal(diagonal, createLabel({ text, layer: 'diagonal' }, context), layout);
    });
}
