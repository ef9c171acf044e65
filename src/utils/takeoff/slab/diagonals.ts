import type { SlabParams } from '../../api/generated/types.gen';
import { measureDistanceFt } from '../../geometry/point';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import type { Diagonal } from '../takeoff';

const SIXTEENTHS_PER_FOOT = 16 * INCHES_PER_FOOT;
const FIRST_DIAGONAL_CORNER_INDEX = 2;

/** From corner 0 to each corner that is not its neighbor. A circle has no corners. */
export function listDiagonals({ shape, outline }: SlabParams): Diagonal[] {
  const [firstCorner] = outline;
  if (!firstCorner || shape === 'circle') {
    return [];
  }
  return outline.slice(FIRST_DIAGONAL_CORNER_INDEX, -1).map((corner, index) => ({
    cornerIndex: FIRST_DIAGONAL_CORNER_INDEX + index,
    spanXFt: Math.abs(corner.x - firstCorner.x),
    spanYFt: Math.abs(corner.y - firstCorner.y),
    lengthFt:
      Math.round(measureDistanceFt(firstCorner, corner) * SIXTEENTHS_PER_FOOT) /
      SIXTEENTHS_PER_FOOT,
  }));
}
