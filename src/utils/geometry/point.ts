/** A plan position in feet, with y up. */
export interface Point {
  x: number;
  y: number;
}

export interface LineSegment {
  start: Point;
  end: Point;
}

export function measureDistanceFt(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** `ratio` is 0 at `start` and 1 at `end`. */
export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Moves `point` by `distanceFt` times the unit vector `direction`. */
export function translatePoint(point: Point, direction: Point, distanceFt: number): Point {
  return { x: point.x + direction.x * distanceFt, y: point.y + direction.y * distanceFt };
}
