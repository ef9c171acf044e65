import type { SlabParams } from '../api/generated/types.gen';
import type { Contour } from '../geometry/contour';

/** The part of a slab that the sketch pad edits. The outline is counter-clockwise. */
export type Sketch = Pick<
  SlabParams,
  'outline' | 'arcs' | 'cutouts' | 'thickEdges' | 'unformedEdgeIndexes'
>;

/** Returns a sketch with no cutouts and no edge marks. */
export function createSketch({ outline, arcs }: Contour): Sketch {
  return { outline, arcs, cutouts: [], thickEdges: [], unformedEdgeIndexes: [] };
}
