import { getContourBounds } from '../geometry/bounds';
import { createAnnotationLayout } from './annotationLayout';
import { drawCornerMarker } from './corners';
import { DIMENSION_MARGIN_PT, drawSideDimension } from './dimensions';
import type { Drawing, DrawingContext } from './drawing';
import { createUniformMargins, fitFrame } from './frame';
import { createLabel } from './labels';
import { drawContour, drawFill } from './outlines';
import { SAMPLE_L_CONTOUR } from './sampleElements';

/** The space around the outline and its dimensions, as a fraction of the viewport's height. */
const PADDING_RATIO = 0.14;

/** An L-shaped slab whose overall length and width are still unknown. */
export function drawEmptyPlan(context: DrawingContext): Drawing {
  const contour = SAMPLE_L_CONTOUR;
  const bounds = getContourBounds(contour);
  const paddingPt = context.viewport.heightPt * PADDING_RATIO;
  const dimensionMarginPt = DIMENSION_MARGIN_PT + paddingPt / 2;
  const frame = fitFrame(bounds, context.viewport, {
    ...createUniformMargins(paddingPt),
    leftPt: dimensionMarginPt,
    bottomPt: dimensionMarginPt,
  });
  const layout = createAnnotationLayout(frame, []);
  const label = createLabel(
    { text: context.translate('drawing.unknownLength'), layer: 'dimension' },
    context,
  );
  const origin = { x: bounds.minX, y: bounds.minY };
  const bottomEdge = { start: origin, end: { x: bounds.maxX, y: bounds.minY } };
  const leftEdge = { start: { x: bounds.minX, y: bounds.maxY }, end: origin };
  return {
    frame,
    entities: [
      drawFill({ ...contour, cutouts: [] }),
      drawContour(contour, 'incompleteOutline'),
      ...drawSideDimension({ measured: bottomEdge, bounds, side: 'bottom' }, label, layout),
      ...drawSideDimension({ measured: leftEdge, bounds, side: 'left' }, label, layout),
      drawCornerMarker(origin, 0, frame.pointsPerFoot),
    ],
  };
}
