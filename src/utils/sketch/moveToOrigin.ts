import type { Contour } from '../geometry/contour';
import { getCyclicItem } from './cyclic';
import { roundPoint, subtractPoints } from './vectors';

/** Translates corner 0 to the origin, so that typed lengths give round corner positions. */
export function moveToOrigin({ outline, arcs }: Contour): Contour {
  const origin = getCyclicItem(outline, 0);
  return { outline: outline.map((corner) => roundPoint(subtractPoints(corner, origin))), arcs };
}
