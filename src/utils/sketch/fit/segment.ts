import type { Point } from '../../geometry/point';
import { getHeadingDirection } from '../../geometry/traverse';
import { getCyclicItem } from '../cyclic';
import { getCrossProduct } from '../vectors';
import { fitLine, sumMoments } from './leastSquares';

export interface Line {
  centroid: Point;
  headingDeg: number;
}

/** `points` are the consecutive samples of the loop that the segment covers. */
export interface StraightSegment extends Line {
  type: 'straight';
  points: Point[];
}

export interface CurvedSegment {
  type: 'curved';
  points: Point[];
}

export type Segment = StraightSegment | CurvedSegment;

/** `angleDeg` less the nearest multiple of `periodDeg`. */
export function wrapAngleDeg(angleDeg: number, periodDeg: number): number {
  return angleDeg - periodDeg * Math.round(angleDeg / periodDeg);
}

export function getHeadingDeg(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/** The heading follows the order of `points`. */
export function createStraightSegment(points: Point[]): StraightSegment {
  const { centroid, angleDeg } = fitLine(sumMoments(points));
  const chordDeg = getHeadingDeg(getCyclicItem(points, 0), getCyclicItem(points, -1));
  const headingDeg = chordDeg + wrapAngleDeg(angleDeg - chordDeg, 180);
  return { type: 'straight', points, centroid, headingDeg };
}

/**
 * Cramer's rule, which keeps the coordinate of a horizontal or vertical line exact. The result is
 * not finite for parallel lines.
 */
export function intersectLines(first: Line, second: Line): Point {
  const firstDirection = getHeadingDirection(first.headingDeg);
  const secondDirection = getHeadingDirection(second.headingDeg);
  const firstOffset = getCrossProduct(firstDirection, first.centroid);
  const secondOffset = getCrossProduct(secondDirection, second.centroid);
  const determinant = getCrossProduct(firstDirection, secondDirection);
  return {
    x: (firstOffset * secondDirection.x - secondOffset * firstDirection.x) / determinant,
    y: (firstOffset * secondDirection.y - secondOffset * firstDirection.y) / determinant,
  };
}
