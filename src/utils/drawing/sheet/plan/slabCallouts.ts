import type { SlabParams } from '../../../api/generated/types.gen';
import { getContourBounds } from '../../../geometry/bounds';
import {
  createAxisSegment,
  createLineClipper,
  getCrossAxis,
  getLongerClipping,
  type Axis,
} from '../../../geometry/clipping';
import { listEdges, type Contour } from '../../../geometry/contour';
import { createEdge } from '../../../geometry/edge';
import { interpolatePoint } from '../../../geometry/point';
import { layOutControlJoints } from '../../../takeoff/slab/controlJoints';
import { createSlabClipper } from '../../../takeoff/slab/slabGeometry';
import { convertFeetToNm } from '../../../units/nanometers';
import { HORIZONTAL } from '../../directions';
import type { DrawingContext, Entity } from '../../drawing';
import { createLabel, placeLabel } from '../../labels';
import { drawCallout, drawEdgeCallout, type Annotator } from './callouts';
import { drawInteriorDimension } from './dimensionStrings';

/** Heights at which the slab's label is tried, as fractions of the slab's. */
const SLAB_LABEL_HEIGHT_RATIOS = [0.8, 0.68, 0.2, 0.32, 0.56];

/** Null for a slab without reinforcement. */
export function describeReinforcement(
  params: SlabParams,
  { translate, formatter }: DrawingContext,
): string | null {
  const { barSize, barSpacingXIn, barSpacingYIn } = params;
  if (barSize === null) return params.hasWireMesh ? translate('sheet.labels.mesh') : null;
  const spacingX = formatter.formatSectionLength(barSpacingXIn);
  const spacingY = formatter.formatSectionLength(barSpacingYIn);
  return barSpacingXIn === barSpacingYIn
    ? translate('sheet.labels.grid', { barSize, spacing: spacingX })
    : translate('sheet.labels.unevenGrid', { barSize, spacingX, spacingY });
}

/** The first thickened edge of each distinct size. */
export function listDistinctThickEdges({ thickEdges }: SlabParams): SlabParams['thickEdges'] {
  return thickEdges.filter(
    (edge) =>
      edge ===
      thickEdges.find(
        ({ widthIn, depthIn }) => widthIn === edge.widthIn && depthIn === edge.depthIn,
      ),
  );
}

function drawSlabLabel(params: SlabParams, annotator: Annotator): Entity[] {
  const { layout, context } = annotator;
  const thickness = context.formatter.formatSectionLength(params.thicknessIn);
  const text = [
    context.translate('sheet.labels.slab', { thickness }),
    describeReinforcement(params, context),
  ]
    .filter(Boolean)
    .join(', ');
  const label = createLabel({ text, layer: 'note' }, context);
  const { extents, clipLine } = createSlabClipper(params);
  const centers = SLAB_LABEL_HEIGHT_RATIOS.flatMap((ratio) => {
    const offsetNm = Math.round(extents.y.startNm + ratio * (extents.y.endNm - extents.y.startNm));
    return getLongerClipping(clipLine.x(offsetNm)).flatMap((interval) => {
      const { start, end } = createAxisSegment('x', offsetNm, interval);
      return [0.25, 0.5, 0.75].map((alongRatio) => interpolatePoint(start, end, alongRatio));
    });
  });
  const entities = layout.reserveFirstFit(
    centers.map((center) => placeLabel(label, center, HORIZONTAL, layout.pointsPerFoot)),
  );
  const [anchor] = centers;
  return entities.length === 0 && anchor
    ? drawCallout(text, anchor, { x: 0, y: 1 }, annotator)
    : entities;
}

/** The size of `cutout`, and its distance along each axis from the nearer edge of `slab`. */
export function drawCutoutDimensions(
  cutout: Contour,
  slab: Contour,
  annotator: Annotator,
): Entity[] {
  const { translate, formatter } = annotator.context;
  const { minX, minY, maxX, maxY } = getContourBounds(cutout);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };

  function drawOffset(axis: Axis, minFt: number, maxFt: number): Entity[] {
    const offsetNm = convertFeetToNm(center[getCrossAxis(axis)]);
    const minNm = convertFeetToNm(minFt);
    const maxNm = convertFeetToNm(maxFt);
    const span = getLongerClipping(createLineClipper(listEdges(slab), axis)(offsetNm)).find(
      ({ startNm, endNm }) => startNm < minNm && maxNm < endNm,
    );
    if (!span) return [];
    const gap =
      minNm - span.startNm <= span.endNm - maxNm
        ? { startNm: span.startNm, endNm: minNm }
        : { startNm: maxNm, endNm: span.endNm };
    return drawInteriorDimension(createAxisSegment(axis, offsetNm, gap), 0, annotator);
  }

  const length = formatter.formatPlanLength(maxX - minX);
  const width = formatter.formatPlanLength(maxY - minY);
  const isRound = cutout.arcs.length === cutout.outline.length && length === width;
  const text = isRound
    ? translate('sheet.labels.roundOpening', { length })
    : translate('sheet.labels.opening', { length, width });
  return [
    ...drawOffset('x', minX, maxX),
    ...drawOffset('y', minY, maxY),
    ...drawCallout(text, center, HORIZONTAL, annotator),
  ];
}

export function drawSlabCallouts(params: SlabParams, annotator: Annotator): Entity[] {
  const { translate, formatter } = annotator.context;
  const formatSize = formatter.formatSectionLength;
  const edges = listEdges(params);
  const { segments, summary } = layOutControlJoints(params);
  const drawAtEdge = (text: string, edgeIndex: number): Entity[] => {
    const edge = edges[edgeIndex];
    return edge ? drawEdgeCallout(text, edge, 0.35, annotator) : [];
  };
  return [
    ...drawSlabLabel(params, annotator),
    ...listDistinctThickEdges(params).flatMap(({ edgeIndex, widthIn, depthIn }) =>
      drawAtEdge(
        translate('sheet.labels.thickEdge', {
          width: formatSize(widthIn),
          depth: formatSize(depthIn),
        }),
        edgeIndex,
      ),
    ),
    ...params.unformedEdgeIndexes.flatMap((edgeIndex) =>
      drawAtEdge(translate('sheet.labels.unformedEdge'), edgeIndex),
    ),
    ...segments
      .slice(0, 1)
      .flatMap(({ start, end }) =>
        drawEdgeCallout(
          translate('sheet.labels.joint', { depth: formatSize(summary.cutDepthIn) }),
          createEdge(start, end),
          0.85,
          annotator,
        ),
      ),
  ];
}
