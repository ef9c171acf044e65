import type { SlabParams } from '../../api/generated/types.gen';
import { getEdgeBounds } from '../../geometry/bounds';
import { listEdges } from '../../geometry/contour';
import type { Edge } from '../../geometry/edge';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import { getDirection, getDotProduct, getEdgeNormal } from '../directions';
import type { PolylineEntity } from '../drawing';
import { getMiterPoint, type InsetEnd } from '../insets';
import { drawEdge } from '../outlines';

/** An inner line any closer to its edge would merge with it. */
const MIN_INSET_PT = 4;

/** Draws the inside face of each thickened edge, mitered with its neighbors. */
export function drawThickenedEdges(params: SlabParams, pointsPerFoot: number): PolylineEntity[] {
  if (params.thickEdges.length === 0) {
    return [];
  }
  const edges = listEdges(params);
  const bounds = getEdgeBounds(edges);
  const maxInsetFt = Math.min(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) / 2;
  const insetsFt = new Map(
    params.thickEdges.map(({ edgeIndex, widthIn }) => [
      edgeIndex,
      Math.min(Math.max(widthIn / INCHES_PER_FOOT, MIN_INSET_PT / pointsPerFoot), maxInsetFt),
    ]),
  );

  function getInsetEnd(unwrappedIndex: number, ratio: number, fallback: Edge): InsetEnd {
    const edgeIndex = (unwrappedIndex + edges.length) % edges.length;
    return {
      normal: getEdgeNormal(edges[edgeIndex] ?? fallback, ratio),
      insetFt: insetsFt.get(edgeIndex) ?? 0,
    };
  }

  return edges.flatMap((edge, index) => {
    if (!insetsFt.has(index)) {
      return [];
    }
    const inner = {
      start: getMiterPoint(
        edge.start,
        getInsetEnd(index, 0, edge),
        getInsetEnd(index - 1, 1, edge),
      ),
      end: getMiterPoint(edge.end, getInsetEnd(index, 1, edge), getInsetEnd(index + 1, 0, edge)),
      bulge: edge.bulge,
    };
    // The miters of an edge shorter than its neighbors' insets pass each other.
    const isReversed = getDotProduct(getDirection(inner), getDirection(edge)) < 0;
    return isReversed ? [] : [drawEdge(inner, 'thickenedEdge')];
  });
}
