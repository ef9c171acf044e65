import type { SlabShape } from '../../api/generated/types.gen';
import { measureSignedAreaSqNm } from '../../geometry/area';
import { getContourBounds } from '../../geometry/bounds';
import { listEdges, type Region } from '../../geometry/contour';
import { createEdge, type Edge } from '../../geometry/edge';
import { createAnnotationLayout, type AnnotationLayout } from '../annotationLayout';
import { drawCornerLabel, drawCornerMarker, getCornerBisector } from '../corners';
import {
  DIMENSION_MARGIN_PT,
  drawAlignedDimension,
  drawDiagonal,
  drawSideDimension,
  type Side,
} from '../dimensions';
import type { DrawingContext, Entity } from '../drawing';
import { createUniformMargins, fitFrame, type Frame, type Margins, type Viewport } from '../frame';
import { createLabel, type Label } from '../labels';
import { listPolylineEdges } from '../polylineEdges';
import { DIAMETER_TARGET_ID, getCornerTargetId, getEdgeTargetId } from '../targetIds';

export interface SlabOutline extends Region {
  shape: SlabShape;
  isClosed: boolean;
  /** Targets whose dimension reads "?", because their length in `outline` is a placeholder. */
  unknownTargetIds: readonly string[];
}

interface AnnotationInput {
  slab: SlabOutline;
  edges: Edge[];
  layout: AnnotationLayout;
  context: DrawingContext;
}

interface DimensionedEdge {
  edgeIndex: number;
  side: Side;
}

const PLAIN_MARGIN_PT = 16;
const ALL_SIDE_MARGINS = createUniformMargins(DIMENSION_MARGIN_PT);
const PLAIN_MARGINS = createUniformMargins(PLAIN_MARGIN_PT);

const SHAPE_MARGINS: Record<SlabShape, Margins> = {
  rectangle: { ...PLAIN_MARGINS, leftPt: DIMENSION_MARGIN_PT, bottomPt: DIMENSION_MARGIN_PT },
  lShape: ALL_SIDE_MARGINS,
  circle: { ...PLAIN_MARGINS, bottomPt: DIMENSION_MARGIN_PT },
  polygon: ALL_SIDE_MARGINS,
};

/** Below this height a polygon gives up its dimension lines, and keeps a margin for labels only. */
const COMPACT_HEIGHT_PT = 170;
const COMPACT_POLYGON_MARGINS = createUniformMargins(25);

const RECTANGLE_EDGES: DimensionedEdge[] = [
  { edgeIndex: 0, side: 'bottom' },
  { edgeIndex: 3, side: 'left' },
];

/** The four edges that the user enters come first, so they get their space before the other two. */
const L_SHAPE_EDGES: DimensionedEdge[] = [
  { edgeIndex: 0, side: 'bottom' },
  { edgeIndex: 5, side: 'left' },
  { edgeIndex: 2, side: 'top' },
  { edgeIndex: 3, side: 'right' },
  { edgeIndex: 4, side: 'top' },
  { edgeIndex: 1, side: 'right' },
];

export function fitSlabFrame(slab: SlabOutline, viewport: Viewport): Frame {
  const isCompactPolygon = slab.shape === 'polygon' && viewport.heightPt < COMPACT_HEIGHT_PT;
  const margins = isCompactPolygon ? COMPACT_POLYGON_MARGINS : SHAPE_MARGINS[slab.shape];
  return fitFrame(getContourBounds(slab), viewport, margins);
}

function createDimensionLabel(
  text: string,
  targetId: string,
  { slab, context }: AnnotationInput,
): Label {
  const isUnknown = slab.unknownTargetIds.includes(targetId);
  return createLabel(
    {
      text: isUnknown ? context.translate('drawing.unknownLength') : text,
      layer: 'dimension',
      targetId,
    },
    context,
  );
}

function createEdgeLabel(edge: Edge, edgeIndex: number, input: AnnotationInput): Label {
  const length = input.context.formatter.formatPlanLength(edge.lengthFt);
  const text = edge.arc ? input.context.translate('drawing.arcLength', { length }) : length;
  return createDimensionLabel(text, getEdgeTargetId(edgeIndex), input);
}

function drawSideDimensions(dimensionedEdges: DimensionedEdge[], input: AnnotationInput): Entity[] {
  const bounds = getContourBounds(input.slab);
  return dimensionedEdges.flatMap(({ edgeIndex, side }) => {
    const measured = input.edges[edgeIndex];
    return measured
      ? drawSideDimension(
          { measured, bounds, side },
          createEdgeLabel(measured, edgeIndex, input),
          input.layout,
        )
      : [];
  });
}

function drawRectangleDiagonal({ slab, layout, context }: AnnotationInput): Entity[] {
  const [start, , end] = slab.outline;
  if (!start || !end || slab.unknownTargetIds.length > 0) {
    return [];
  }
  const diagonal = createEdge(start, end);
  const text = context.formatter.formatPlanLength(diagonal.lengthFt);
  return drawDiagonal(diagonal, createLabel({ text, layer: 'diagonal' }, context), layout);
}

function drawDiameter(input: AnnotationInput): Entity[] {
  const { formatter, translate } = input.context;
  const bounds = getContourBounds(input.slab);
  const y = (bounds.minY + bounds.maxY) / 2;
  const measured = { start: { x: bounds.minX, y }, end: { x: bounds.maxX, y } };
  const length = formatter.formatPlanLength(bounds.maxX - bounds.minX);
  const label = createDimensionLabel(
    translate('drawing.diameter', { length }),
    DIAMETER_TARGET_ID,
    input,
  );
  return drawSideDimension({ measured, bounds, side: 'bottom' }, label, input.layout);
}

function reverseEdge({ start, end, bulge }: Edge): Edge {
  return createEdge(end, start, -bulge);
}

function drawPolygonAnnotations(input: AnnotationInput): Entity[] {
  const { slab, edges, layout, context } = input;
  // Annotations go to the right of travel, which is the inside of a clockwise outline.
  const isClockwise = measureSignedAreaSqNm(slab).lt(0);
  const closedEdges = listEdges(slab);

  const corners = closedEdges.flatMap((outgoing, cornerIndex) => {
    const incoming = closedEdges[(cornerIndex || closedEdges.length) - 1] ?? outgoing;
    const bisector = isClockwise
      ? getCornerBisector(reverseEdge(outgoing), reverseEdge(incoming))
      : getCornerBisector(incoming, outgoing);
    const label = createLabel(
      { text: String(cornerIndex + 1), layer: 'corner', targetId: getCornerTargetId(cornerIndex) },
      context,
    );
    return [
      drawCornerMarker(outgoing.start, cornerIndex, layout.pointsPerFoot),
      ...drawCornerLabel({ corner: outgoing.start, bisector }, label, layout),
    ];
  });
  const dimensions = edges.flatMap((edge, edgeIndex) =>
    drawAlignedDimension(
      isClockwise ? reverseEdge(edge) : edge,
      createEdgeLabel(edge, edgeIndex, input),
      layout,
    ),
  );
  return [...corners, ...dimensions];
}

/** The dimensions, and a polygon's corner numbers. One that has no room is left out. */
export function drawSlabAnnotations(
  slab: SlabOutline,
  frame: Frame,
  context: DrawingContext,
): Entity[] {
  const edges = listPolylineEdges(slab, slab.isClosed);
  const layout = createAnnotationLayout(frame, [...edges, ...slab.cutouts.flatMap(listEdges)]);
  const input = { slab, edges, layout, context };
  switch (slab.shape) {
    case 'rectangle':
      return [...drawSideDimensions(RECTANGLE_EDGES, input), ...drawRectangleDiagonal(input)];
    case 'lShape':
      return drawSideDimensions(L_SHAPE_EDGES, input);
    case 'circle':
      return drawDiameter(input);
    case 'polygon':
      return drawPolygonAnnotations(input);
  }
}
