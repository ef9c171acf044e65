import { getArcRatio, type CircularArc } from './arc';
import { getEdgeMidpoint, type Edge } from './edge';
import { interpolatePoint, measureDistanceFt, type LineSegment, type Point } from './point';

/** Edges closer than this (0.3 µm) touch. It absorbs floating-point error only. */
export const CONTACT_TOLERANCE_FT = 1e-6;

/** The position of the point on the line nearest to `point`: 0 at `start`, 1 at `end`. */
function getProjectionRatio({ start, end }: LineSegment, point: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return (
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX * deltaX + deltaY * deltaY)
  );
}

export function measureDistanceToEdgeFt(point: Point, edge: Edge): number {
  const { start, end, arc } = edge;
  if (!arc) {
    const ratio = Math.min(1, Math.max(0, getProjectionRatio(edge, point)));
    return measureDistanceFt(point, interpolatePoint(start, end, ratio));
  }
  return getArcRatio(arc, point) <= 1
    ? Math.abs(measureDistanceFt(point, arc.center) - arc.radiusFt)
    : Math.min(measureDistanceFt(point, start), measureDistanceFt(point, end));
}

function intersectLines(first: LineSegment, second: LineSegment): Point[] {
  const deltaX = second.end.x - second.start.x;
  const deltaY = second.end.y - second.start.y;
  const determinant =
    (first.end.x - first.start.x) * deltaY - (first.end.y - first.start.y) * deltaX;
  if (determinant === 0) {
    return [];
  }
  const ratio =
    ((second.start.x - first.start.x) * deltaY - (second.start.y - first.start.y) * deltaX) /
    determinant;
  return [interpolatePoint(first.start, first.end, ratio)];
}

/** Returns the point of the line nearest to the circle when they do not meet. */
function intersectLineAndCircle(line: LineSegment, { center, radiusFt }: CircularArc): Point[] {
  const { start, end } = line;
  const centerRatio = getProjectionRatio(line, center);
  const distanceFt = measureDistanceFt(center, interpolatePoint(start, end, centerRatio));
  const halfChordFt = Math.sqrt(Math.max(0, radiusFt * radiusFt - distanceFt * distanceFt));
  const halfChordRatio = halfChordFt / measureDistanceFt(start, end);
  return [
    interpolatePoint(start, end, centerRatio - halfChordRatio),
    interpolatePoint(start, end, centerRatio + halfChordRatio),
  ];
}

/** Two circles meet on their radical axis, which is perpendicular to the line of centers. */
function intersectCircles(first: CircularArc, second: CircularArc): Point[] {
  const distanceFt = measureDistanceFt(first.center, second.center);
  if (distanceFt < CONTACT_TOLERANCE_FT) {
    return [];
  }
  const ratio = 0.5 + (first.radiusFt ** 2 - second.radiusFt ** 2) / (2 * distanceFt ** 2);
  const start = interpolatePoint(first.center, second.center, ratio);
  const end = {
    x: start.x - (second.center.y - first.center.y),
    y: start.y + (second.center.x - first.center.x),
  };
  return intersectLineAndCircle({ start, end }, first);
}

/** Intersects the unbounded lines or full circles on which the edges lie. */
function intersectCurves(first: Edge, second: Edge): Point[] {
  if (first.arc) {
    return second.arc
      ? intersectCircles(first.arc, second.arc)
      : intersectLineAndCircle(second, first.arc);
  }
  return second.arc ? intersectLineAndCircle(first, second.arc) : intersectLines(first, second);
}

/** Points that lie on both edges. An overlap is reported by the ends and midpoints within it. */
export function listContactPoints(first: Edge, second: Edge): Point[] {
  const candidates = [
    ...intersectCurves(first, second),
    ...[first, second].flatMap((edge) => [edge.start, getEdgeMidpoint(edge), edge.end]),
  ];
  return candidates.filter(
    (point) =>
      measureDistanceToEdgeFt(point, first) <= CONTACT_TOLERANCE_FT &&
      measureDistanceToEdgeFt(point, second) <= CONTACT_TOLERANCE_FT,
  );
}
