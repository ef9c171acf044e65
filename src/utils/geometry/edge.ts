import {
  convertBulgeToHeightFt,
  createCircularArc,
  getPointOnArc,
  listArcExtremePoints,
  type CircularArc,
} from './arc';
import { interpolatePoint, measureDistanceFt, type LineSegment, type Point } from './point';

/** One side of a contour. `arc` is null for a straight edge. */
export interface Edge extends LineSegment {
  bulge: number;
  arc: CircularArc | null;
  lengthFt: number;
}

/** Below this height (3 µm) the radius is too large for floats, so the edge is straight. */
const MIN_ARC_HEIGHT_FT = 1e-5;

export function createEdge(start: Point, end: Point, bulge = 0): Edge {
  const chordFt = measureDistanceFt(start, end);
  if (Math.abs(convertBulgeToHeightFt(bulge, chordFt)) < MIN_ARC_HEIGHT_FT) {
    return { start, end, bulge: 0, arc: null, lengthFt: chordFt };
  }
  const arc = createCircularArc(start, end, bulge);
  return { start, end, bulge, arc, lengthFt: arc.radiusFt * Math.abs(arc.sweepAngleRad) };
}

/** `ratio` is 0 at the edge's start and 1 at its end. */
export function getPointOnEdge(edge: Edge, ratio: number): Point {
  return edge.arc ? getPointOnArc(edge.arc, ratio) : interpolatePoint(edge.start, edge.end, ratio);
}

export function getEdgeMidpoint(edge: Edge): Point {
  return getPointOnEdge(edge, 0.5);
}

/** Points in travel order, between which the edge is monotonic in both x and y. */
export function listEdgeExtremePoints({ start, end, arc }: Edge): Point[] {
  return arc ? [start, ...listArcExtremePoints(arc), end] : [start, end];
}
