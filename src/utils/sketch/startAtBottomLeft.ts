import type { Contour } from '../geometry/contour';
import { rotateItems } from './cyclic';

/** Rotates the indexes so that corner 0 is at the bottom left, as it is in a typed shape. */
export function startAtBottomLeft({ outline, arcs }: Contour): Contour {
  const coordinateSums = outline.map(({ x, y }) => x + y);
  const startIndex = coordinateSums.indexOf(Math.min(...coordinateSums));
  return {
    outline: rotateItems(outline, startIndex),
    arcs: arcs
      .map(({ edgeIndex, bulge }) => ({
        edgeIndex: (edgeIndex - startIndex + outline.length) % outline.length,
        bulge,
      }))
      .sort((first, second) => first.edgeIndex - second.edgeIndex),
  };
}
