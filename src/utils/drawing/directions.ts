import type { Edge } from '../geometry/edge';
import { measureDistanceFt, type LineSegment, type Point } from '../geometry/point';

export const HORIZONTAL: Point = { x: 1, y: 0 };

/** The unit vector from `start` to `end`; +x when they coincide. */
export function getDirection({ start, end }: LineSegment): Point {
  const lengthFt = measureDistanceFt(start, end);
  return lengthFt > 0
    ? { x: (end.x - start.x) / lengthFt, y: (end.y - start.y) / lengthFt }
    : HORIZONTAL;
}

/** The normal to the right of travel, which points out of a counter-clockwise contour. */
export function getRightNormal(direction: Point): Point {
  return { x: direction.y, y: -direction.x };
}

export function rotateDirection({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** `ratio` is 0 at the edge's start and 1 at its end. */
export function getEdgeNormal(edge: Edge, ratio: number): Point {
  const chordNormal = getRightNormal(getDirection(edge));
  return edge.arc
    ? rotateDirection(chordNormal, edge.arc.sweepAngleRad * (ratio - 0.5))
    : chordNormal;
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}
