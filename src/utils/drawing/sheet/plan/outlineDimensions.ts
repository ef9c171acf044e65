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
import { TICK_WIDTH_PT } from '../../dimensionPlacement';
import { drawAlignedDimension, drawDiagonal, projectOntoSide, type Side } from '../../dimensions';
import { getDirection, getDotProduct, getEdgeNormal } from '../../directions';
import type { Entity } from '../../drawing';
import { createLabel } from '../../labels';
import { drawLeaderLabel, type Annotator } from './callouts';
import {
  drawInteriorDimension,
  drawStringDimension,
  EDGE_STRING_OFFSET_PT,
  OVERALL_STRING_OFFSET_PT,
} from './dimensionStrings';

const SIDES: readonly Side[] = ['bottom', 'left', 'top', 'right'];
const SIDE_NORMALS: Record<Side, Point> = {
  bottom: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
/** An edge farther from its side than this multiple of its length is dimensioned where it is. */
const MAX_EXTENSION_RATIO = 4;
const LOCAL_OFFSET_PT = 18;
const TOLERANCE = 1e-6;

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
  const offsetPt = clearanceFt * layout.pointsPerFoot + LOCAL_OFFSET_PT;
  const isLineLegible = !edge.arc && edge.lengthFt * layout.pointsPerFoot >= 2 * TICK_WIDTH_PT;
  const withLine = isLineLegible ? drawInteriorDimension(edge, offsetPt, annotator) : [];
  if (withLine.length > 0) return withLine;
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
    if (!side) return [];
    const extensionFt = measureDistanceFt(
      measured.start,
      projectOntoSide(measured.start, bounds, side),
    );
    return extensionFt <= MAX_EXTENSION_RATIO * measured.lengthFt
      ? drawStringDimension({ measured, bounds, side, offsetPt: EDGE_STRING_OFFSET_PT }, annotator)
      : [];
  });
  const local = edges
    .filter((_, edgeIndex) => strings[edgeIndex]?.length === 0)
    .flatMap((edge) => drawLocalDimension(edge, clearanceFt, annotator));
  return [...overall, ...strings.flat(), ...local];
}

/** The longest `maxCount` diagonals from `origin` to `corners`. Labels avoid `avoidedLines`. */
export function drawDiagonals(
  origin: Point,
  corners: readonly Point[],
  maxCount: number,
  { layout, context }: Annotator,
  avoidedLines: readonly LineSegment[] = [],
): Entity[] {
  return corners
    .map((corner) => createEdge(origin, corner))
    .sort((first, second) => second.lengthFt - first.lengthFt)
    .slice(0, maxCount)
    .flatMap((diagonal) => {
      const length = context.formatter.formatPlanLength(diagonal.lengthFt);
      const text = context.translate('sheet.labels.diagonal', { length });
      return drawDiagonal(
        diagonal,
        createLabel({ text, layer: 'diagonal' }, context),
        layout,
        avoidedLines,
      );
    });
}
