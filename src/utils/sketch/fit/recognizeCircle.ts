import type { Contour } from '../../geometry/contour';
import type { Point } from '../../geometry/point';
import { createCircleContour } from '../../geometry/shapes';
import { fitCircle, sumMoments } from './leastSquares';
import type { Segment } from './segment';

/** The root-mean-square error over the radius. 0.06 admits an ellipse with axes of 6 to 5. */
const MAX_RELATIVE_ERROR = 0.06;
/** A regular polygon is near a circle too, but its samples lie on straight segments. */
const MAX_STRAIGHT_RATIO = 0.5;

/** Least-squares circle test. Returns null when `loop` is another shape. */
export function recognizeCircle(loop: Point[], segments: Segment[]): Contour | null {
  const { center, radius, squaredError } = fitCircle(sumMoments(loop));
  const straightPoints = segments.flatMap(({ type, points }) =>
    type === 'straight' ? points : [],
  );
  const isCircle =
    Math.sqrt(squaredError / loop.length) <= MAX_RELATIVE_ERROR * radius &&
    straightPoints.length <= MAX_STRAIGHT_RATIO * loop.length;
  return isCircle ? createCircleContour(center, 2 * radius) : null;
}
