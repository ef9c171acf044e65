import type { SlabParams } from '../../api/generated/types.gen';
import { listEdges } from '../../geometry/contour';
import { orientSlab } from '../../job/validation/orientSlab';
import type { Drawing, DrawingContext } from '../drawing';
import { drawCutouts, drawEdge, drawFill } from '../outlines';
import { getEdgeTargetId } from '../targetIds';
import { drawSlabAnnotations, fitSlabFrame } from './slabAnnotations';
import { drawSlabRebar } from './slabRebar';
import { drawThickenedEdges } from './thickenedEdges';

/** `params` is a valid slab in either direction; `drawOutlinePreview` draws any other input. */
export function drawSlabPlan(params: SlabParams, context: DrawingContext): Drawing {
  const slab = { ...params, isClosed: true, unknownTargetIds: [] };
  const frame = fitSlabFrame(slab, context.viewport);
  const edges = listEdges(params).map((edge, edgeIndex) => {
    const layer = params.unformedEdgeIndexes.includes(edgeIndex) ? 'unformedEdge' : 'outline';
    return drawEdge(edge, layer, getEdgeTargetId(edgeIndex));
  });
  return {
    frame,
    entities: [
      drawFill(params),
      drawSlabRebar(params, frame.pointsPerFoot),
      ...drawThickenedEdges(orientSlab(params), frame.pointsPerFoot),
      ...edges,
      ...drawCutouts(params.cutouts, 'outline'),
      ...drawSlabAnnotations(slab, frame, context),
    ],
  };
}
