import { listEdges, type Contour } from '../geometry/contour';
import type { Edge } from '../geometry/edge';

/** The edges of `contour`, without the one from its last point to its first unless `isClosed`. */
export function listPolylineEdges(contour: Contour, isClosed: boolean): Edge[] {
  const edges = listEdges(contour);
  return isClosed ? edges : edges.slice(0, -1);
}
