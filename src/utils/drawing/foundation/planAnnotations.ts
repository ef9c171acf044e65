import { createEdge, getEdgeMidpoint, getPointOnEdge, type Edge } from '../../geometry/edge';
import { translatePoint } from '../../geometry/point';
import type { AnnotationLayout } from '../annotationLayout';
import { drawAlignedDimension } from '../dimensions';
import { getEdgeNormal, HORIZONTAL, rotateDirection } from '../directions';
import type { DrawingContext, Entity } from '../drawing';
import { createLabel, placeLabel } from '../labels';
import { drawEdge } from '../outlines';
import { getEdgeTargetId } from '../targetIds';
import type { TracedWall } from './traceWalls';

export interface AnnotationInput {
  layout: AnnotationLayout;
  context: DrawingContext;
  unknownTargetIds: readonly string[];
  /** From the outside face of the wall to the outer and the inner edge of the footing as drawn. */
  footingProjectionFt: number;
  footingInsetFt: number;
}

/** From the inner edge of the footing to the center of a wall's number. */
const NUMBER_OFFSET_PT = 11;
/** Positions of a wall's number along it, in order of preference. */
const NUMBER_RATIOS = [0.5, 0.22, 0.78];
/** The number of a shorter wall could be mistaken for its neighbor's. */
const MIN_NUMBERED_LENGTH_PT = 20;
/** Positions of the label of a gap that is too short for a dimension, in order of preference. */
const GAP_LABEL_DISTANCES_PT = [24, 44, 64];
const GAP_LABEL_ANGLES_DEG = [0, 45, -45, 90, -90, 135, -135, 180];
const GAP_MARKER_RADIUS_PT = 3.5;

/** The dimension lies outside the wall's footing and pop-outs. */
export function drawWallDimension(
  { chord, projectionFt }: TracedWall,
  wallIndex: number,
  { layout, context, unknownTargetIds, footingProjectionFt }: AnnotationInput,
): Entity[] {
  const targetId = getEdgeTargetId(wallIndex);
  const text = unknownTargetIds.includes(targetId)
    ? context.translate('drawing.unknownLength')
    : context.formatter.formatPlanLength(chord.lengthFt);
  const normal = getEdgeNormal(chord, 0);
  const offsetFt = projectionFt + footingProjectionFt;
  return drawAlignedDimension(
    createEdge(
      translatePoint(chord.start, normal, offsetFt),
      translatePoint(chord.end, normal, offsetFt),
    ),
    createLabel({ text, layer: 'dimension', targetId }, context),
    layout,
  );
}

export function drawWallNumber(
  { chord }: TracedWall,
  wallIndex: number,
  { layout: { pointsPerFoot, reserveFirstFit }, context, footingInsetFt }: AnnotationInput,
): Entity[] {
  if (chord.lengthFt * pointsPerFoot < MIN_NUMBERED_LENGTH_PT) {
    return [];
  }
  const label = createLabel(
    { text: String(wallIndex + 1), layer: 'corner', targetId: getEdgeTargetId(wallIndex) },
    context,
  );
  const normal = getEdgeNormal(chord, 0);
  const insetFt = footingInsetFt + NUMBER_OFFSET_PT / pointsPerFoot;
  return reserveFirstFit(
    NUMBER_RATIOS.map((ratio) => {
      const center = translatePoint(getPointOnEdge(chord, ratio), normal, -insetFt);
      return placeLabel(label, center, HORIZONTAL, pointsPerFoot);
    }),
  );
}

function drawGapDimension(gap: Edge, { layout, context }: AnnotationInput): Entity[] {
  const length = context.formatter.formatPlanLength(gap.lengthFt);
  const label = createLabel(
    { text: context.translate('drawing.gap', { length }), layer: 'dimension' },
    context,
  );
  const dimension = drawAlignedDimension(gap, label, layout);
  if (dimension.length > 0) {
    return dimension;
  }
  const { pointsPerFoot, reserveFirstFit } = layout;
  const midpoint = getEdgeMidpoint(gap);
  const placements = GAP_LABEL_DISTANCES_PT.flatMap((distancePt) =>
    GAP_LABEL_ANGLES_DEG.map((angleDeg) => {
      const direction = rotateDirection(getEdgeNormal(gap, 0), (angleDeg * Math.PI) / 180);
      const center = translatePoint(midpoint, direction, distancePt / pointsPerFoot);
      const { entities, boxes } = placeLabel(label, center, HORIZONTAL, pointsPerFoot);
      const leader: Entity = {
        type: 'lineSet',
        layer: 'note',
        lines: [{ start: midpoint, end: center }],
      };
      return { entities: [leader, ...entities], boxes };
    }),
  );
  return reserveFirstFit(placements);
}

export function drawGap(gap: Edge, input: AnnotationInput): Entity[] {
  const radiusFt = GAP_MARKER_RADIUS_PT / input.layout.pointsPerFoot;
  const markers = [gap.start, gap.end].map((center): Entity => ({
    type: 'circle',
    layer: 'gap',
    center,
    radiusFt,
  }));
  return [drawEdge(gap, 'gap'), ...markers, ...drawGapDimension(gap, input)];
}
