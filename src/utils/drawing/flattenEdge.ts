import { getPointOnEdge, type Edge } from '../geometry/edge';
import type { LineSegment } from '../geometry/point';

/** A chord over this angle stays within 1% of the radius from its arc. */
const MAX_CHORD_ANGLE_RAD = Math.PI / 12;

/** Approximates `edge` by straight segments, for collision and hit tests. */
export function flattenEdge(edge: Edge): LineSegment[] {
  if (!edge.arc) {
    return [edge];
  }
  const chordCount = Math.ceil(Math.abs(edge.arc.sweepAngleRad) / MAX_CHORD_ANGLE_RAD);
  return Array.from({ length: chordCount }, (_, index) => ({
    start: getPointOnEdge(edge, index / chordCount),
    end: getPointOnEdge(edge, (index + 1) / chordCount),
  }));
}
