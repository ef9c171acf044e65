import { interpolatePoint, type Point } from '../geometry/point';
import { getCyclicItem } from './cyclic';
import type { Sketch } from './sketch';
import { measureChordFt, roundPoint } from './vectors';

/** Scales the outline and its cutouts about the first corner, so that one chord is `lengthFt`. */
export function scaleSketch(sketch: Sketch, edgeIndex: number, lengthFt: number): Sketch {
  const origin = getCyclicItem(sketch.outline, 0);
  const factor = lengthFt / measureChordFt(sketch.outline, edgeIndex);
  const scalePoint = (point: Point): Point => interpolatePoint(origin, point, factor);
  return {
    ...sketch,
    outline: sketch.outline.map(scalePoint).map(roundPoint),
    // Rounding would distort a round cutout, which the slab form could then not show by diameter.
    cutouts: sketch.cutouts.map(({ outline, arcs }) => ({
      outline: outline.map(scalePoint),
      arcs,
    })),
  };
}
