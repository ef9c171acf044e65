import { getPointBounds } from '../geometry/bounds';
import { listEdges, type Contour } from '../geometry/contour';
import { findCrossing } from '../geometry/crossing';
import type { Point } from '../geometry/point';
import { closeStroke } from './fit/closeStroke';
import { joinSegments } from './fit/joinSegments';
import { recognizeCircle } from './fit/recognizeCircle';
import { segmentLoop } from './fit/segmentLoop';
import { measureSignedArea } from './fit/signedArea';
import { simplifySegments } from './fit/simplifySegments';
import { squareSegments } from './fit/squareSegments';

/** A stroke whose bounding box has a shorter diagonal is a dot. */
const MIN_DIAGONAL_FT = 0.5;

function fitLoop(loop: Point[]): Contour {
  const segments = simplifySegments(segmentLoop(loop));
  return recognizeCircle(loop, segments) ?? joinSegments(squareSegments(segments));
}

function isValidContour(contour: Contour): boolean {
  return (
    contour.outline.length >= 3 &&
    findCrossing([listEdges(contour)], { isClosed: true }) === null &&
    measureSignedArea(contour) > 0
  );
}

/**
 * Fits a counter-clockwise contour to a freehand stroke in feet. Returns null when the stroke
 * encloses no area or crosses itself.
 *
 * The stages in ./fit work on normalized points, so their lengths and tolerances are fractions of
 * the diagonal of the stroke's bounding box.
 */
export function fitOutline(strokePoints: readonly Point[]): Contour | null {
  const { minX, minY, maxX, maxY } = getPointBounds(strokePoints);
  const diagonalFt = Math.hypot(maxX - minX, maxY - minY);
  if (!Number.isFinite(diagonalFt) || diagonalFt < MIN_DIAGONAL_FT) return null;

  const loop = closeStroke(
    strokePoints.map(({ x, y }) => ({ x: (x - minX) / diagonalFt, y: (y - minY) / diagonalFt })),
  );
  if (!loop) return null;

  const { outline, arcs } = fitLoop(loop);
  const contour = {
    outline: outline.map(({ x, y }) => ({ x: minX + x * diagonalFt, y: minY + y * diagonalFt })),
    arcs,
  };
  return isValidContour(contour) ? contour : null;
}
