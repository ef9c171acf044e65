import type { SlabParams } from '../../api/generated/types.gen';
import { measureSignedAreaSqNm } from '../../geometry/area';
import type { Contour } from '../../geometry/contour';

function isClockwise({ outline }: Contour): boolean {
  return measureSignedAreaSqNm({ outline, arcs: [] }).s < 0n;
}

/** Reversal keeps point 0 first, so edge i becomes edge n − 1 − i. */
function reverseEdgeIndex(edgeIndex: number, { outline }: Contour): number {
  return outline.length - 1 - edgeIndex;
}

function orientContour(contour: Contour): Contour {
  const { outline } = contour;
  const arcs = contour.arcs.filter((arc) => arc.bulge !== 0);
  if (!isClockwise(contour)) {
    return { outline, arcs };
  }
  return {
    outline: [...outline.slice(0, 1), ...outline.slice(1).reverse()],
    arcs: arcs.map((arc) => ({ ...arc, edgeIndex: reverseEdgeIndex(arc.edgeIndex, contour) })),
  };
}

/**
 * Makes the outline and each cutout counter-clockwise and drops arcs of zero height. A positive
 * bulge means outward in either direction of entry, so reversal keeps its sign.
 */
export function orientSlab(params: SlabParams): SlabParams {
  const oriented = {
    ...params,
    ...orientContour(params),
    cutouts: params.cutouts.map(orientContour),
  };
  if (!isClockwise(params)) {
    return oriented;
  }
  return {
    ...oriented,
    thickEdges: params.thickEdges.map((thickEdge) => ({
      ...thickEdge,
      edgeIndex: reverseEdgeIndex(thickEdge.edgeIndex, params),
    })),
    unformedEdgeIndexes: params.unformedEdgeIndexes.map((edgeIndex) =>
      reverseEdgeIndex(edgeIndex, params),
    ),
  };
}
