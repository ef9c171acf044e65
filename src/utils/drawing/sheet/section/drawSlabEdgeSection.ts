import type { SlabParams, ThickEdge } from '../../../api/generated/types.gen';
import type { Point } from '../../../geometry/point';
import { INCHES_PER_FOOT } from '../../../units/nanometers';
import { createAnnotationLayout } from '../../annotationLayout';
import { DIMENSION_MARGIN_PT, drawSideDimension, type Side } from '../../dimensions';
import type { Drawing, DrawingContext, Entity } from '../../drawing';
import { fitFrame } from '../../frame';
import { BOLT_PROJECTION_FT } from '../../foundation/sectionSteel';
import { createLabel } from '../../labels';
import { drawLeaderNotes, measureNoteMarginPt } from '../../leaderNotes';
import { drawFill, drawPolyline } from '../../outlines';
import { COVER_FT } from '../../pier/pierCage';
import { drawBreakLine, listBaseParts, listSteelParts, measureProfile } from './slabEdgeParts';

const VERTICAL_MARGIN_PT = 20;

/** The section through `thickEdge`, or through a plain edge when it is null. */
export function drawSlabEdgeSection(
  params: SlabParams,
  thickEdge: ThickEdge | null,
  context: DrawingContext,
): Drawing {
  const { formatSectionLength } = context.formatter;
  const profile = measureProfile(params, thickEdge);
  const { thicknessFt, widthFt, depthFt, slabStartX, endX } = profile;
  const origin = { x: 0, y: 0 };
  const toe = { x: 0, y: -depthFt };
  const heel = { x: widthFt, y: -depthFt };
  const haunch = thickEdge ? [heel, { x: slabStartX, y: -thicknessFt }] : [];
  const outline = [{ x: endX, y: 0 }, origin, toe, ...haunch, { x: endX, y: -thicknessFt }];
  const slabPart = {
    text: context.translate('sheet.labels.slab', {
      thickness: formatSectionLength(params.thicknessIn),
    }),
    anchor: { x: endX - COVER_FT / 2, y: 0 },
    entities: [
      drawFill({ outline, arcs: [], cutouts: [] }),
      drawPolyline(outline, 'outline'),
      drawBreakLine(profile),
    ],
  };
  const parts = [
    slabPart,
    ...listBaseParts(params, profile, context),
    ...listSteelParts(params, profile, context),
  ];
  const notes = parts.map(({ text, anchor }) => ({
    anchor,
    label: createLabel({ text, layer: 'note' }, context),
  }));

  const minY = -Math.max(depthFt, thicknessFt + params.gravelDepthIn / INCHES_PER_FOOT);
  const bounds = { minX: 0, minY, maxX: endX, maxY: BOLT_PROJECTION_FT };
  const frame = fitFrame(bounds, context.viewport, {
    topPt: VERTICAL_MARGIN_PT,
    rightPt: measureNoteMarginPt(notes.map(({ label }) => label)),
    bottomPt: DIMENSION_MARGIN_PT,
    leftPt: DIMENSION_MARGIN_PT,
  });
  const layout = createAnnotationLayout(frame, []);
  const drawDimension = (side: Side, start: Point, end: Point, sizeIn: number): Entity[] =>
    drawSideDimension(
      { measured: { start, end }, bounds, side },
      createLabel({ text: formatSectionLength(sizeIn), layer: 'dimension' }, context),
      layout,
    );
  return {
    frame,
    entities: [
      ...parts.flatMap(({ entities }) => entities),
      ...drawLeaderNotes(notes, endX, frame),
      ...drawDimension('left', origin, toe, thickEdge?.depthIn ?? params.thicknessIn),
      ...(thickEdge ? drawDimension('bottom', toe, heel, thickEdge.widthIn) : []),
    ],
  };
}
