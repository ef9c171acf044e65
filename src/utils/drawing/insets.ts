import { translatePoint, type Point } from '../geometry/point';
import { getDirection, getDotProduct, getRightNormal } from './directions';

/** Below this sine of the turn (about 17°) the miter point is too far away to be of use. */
const MIN_MITER_SINE = 0.3;

export interface InsetEnd {
  /** The outward unit normal of an edge at the corner. */
  normal: Point;
  insetFt: number;
}

/** The point `own.insetFt` inside one edge and `neighbor.insetFt` inside the other. */
export function getMiterPoint(corner: Point, own: InsetEnd, neighbor: InsetEnd): Point {
  const insetPoint = translatePoint(corner, own.normal, -own.insetFt);
  const tangent = getRightNormal(own.normal);
  const sine = getDotProduct(tangent, neighbor.normal);
  if (Math.abs(sine) < MIN_MITER_SINE) {
    return insetPoint;
  }
  const cosine = getDotProduct(own.normal, neighbor.normal);
  return translatePoint(insetPoint, tangent, (own.insetFt * cosine - neighbor.insetFt) / sine);
}

/** Moves each point to the left of travel by `insetFt`, mitered. Consecutive points are distinct. */
export function insetPolyline(
  points: readonly Point[],
  isClosed: boolean,
  insetFt: number,
): Point[] {
  const getInsetEnd = (start: Point, end: Point): InsetEnd => ({
    normal: getRightNormal(getDirection({ start, end })),
    insetFt,
  });
  return points.map((point, index) => {
    const previous = points[index - 1] ?? (isClosed ? points[points.length - 1] : undefined);
    const next = points[index + 1] ?? (isClosed ? points[0] : undefined);
    const incoming = previous && getInsetEnd(previous, point);
    const outgoing = next && getInsetEnd(point, next);
    const own = outgoing ?? incoming;
    return own ? getMiterPoint(point, own, incoming ?? own) : point;
  });
}
