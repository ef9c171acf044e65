import type { Drawing, DrawingContext, Layer } from './drawing';
import { createUniformMargins, fitFrame } from './frame';
import { drawCutouts, drawEdge, drawFill } from './outlines';
import { listPolylineEdges } from './polylineEdges';
import { drawSlabAnnotations, fitSlabFrame, type SlabOutline } from './slab/slabAnnotations';
import { getEdgeTargetId } from './targetIds';

export interface OutlinePreview extends SlabOutline {
  isInvalid: boolean;
}

const UNIT_BOUNDS = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

function getOutlineLayer({ isInvalid, unknownTargetIds }: OutlinePreview): Layer {
  if (isInvalid) {
    return 'invalidOutline';
  }
  return unknownTargetIds.length > 0 ? 'incompleteOutline' : 'outline';
}

/** Draws input that is incomplete or invalid. The outline may be open, crossing or empty. */
export function drawOutlinePreview(preview: OutlinePreview, context: DrawingContext): Drawing {
  if (preview.outline.length === 0) {
    return {
      frame: fitFrame(UNIT_BOUNDS, context.viewport, createUniformMargins(0)),
      entities: [],
    };
  }
  const frame = fitSlabFrame(preview, context.viewport);
  const layer = getOutlineLayer(preview);
  const edges = listPolylineEdges(preview, preview.isClosed).map((edge, edgeIndex) =>
    drawEdge(edge, layer, getEdgeTargetId(edgeIndex)),
  );
  return {
    frame,
    entities: [
      ...(preview.isClosed ? [drawFill(preview)] : []),
      ...edges,
      ...drawCutouts(preview.cutouts, layer),
      ...drawSlabAnnotations(preview, frame, context),
    ],
  };
}
