import type { FoundationParams } from '../../api/generated/types.gen';
import type { Point } from '../../geometry/point';
import { createAnnotationLayout, type AnnotationLayout } from '../annotationLayout';
import { DIMENSION_MARGIN_PT, drawSideDimension, type Side } from '../dimensions';
import type { Drawing, DrawingContext, Entity } from '../drawing';
import { fitFrame, type Frame } from '../frame';
import { createLabel } from '../labels';
import { drawLeaderNotes, measureNoteMarginPt, type LeaderNote } from '../leaderNotes';
import { createTextBox } from '../orientedBox';
import {
  createSectionProfile,
  drawConcrete,
  drawGrade,
  type SectionProfile,
} from './sectionProfile';
import { BOLT_PROJECTION_FT, listSteelItems } from './sectionSteel';

type DimensionKey = 'footingWidthIn' | 'footingDepthIn' | 'wallHeightIn' | 'wallThicknessIn';

const PLAIN_MARGIN_PT = 12;
/** Holds a second dimension string, for labels that are too long to share the first. */
const LEFT_MARGIN_PT = 62;
/** Below this height the wall thickness is a note, which needs no top margin. */
const COMPACT_HEIGHT_PT = 190;

function createThicknessNote(
  { wallThicknessIn }: FoundationParams,
  { wallHalfWidthFt, footingTopY, topY }: SectionProfile,
  context: DrawingContext,
): LeaderNote {
  const thickness = context.formatter.formatSectionLength(wallThicknessIn);
  const text = context.translate('drawing.section.wallThickness', { thickness });
  return {
    label: createLabel({ text, layer: 'note', targetId: 'wallThicknessIn' }, context),
    anchor: { x: wallHalfWidthFt, y: footingTopY + (topY - footingTopY) * 0.12 },
  };
}

function createLayoutAroundNotes(noteEntities: Entity[], frame: Frame): AnnotationLayout {
  const layout = createAnnotationLayout(frame, []);
  const boxes = noteEntities
    .filter((entity) => entity.type === 'text')
    .map((text) => createTextBox(text, frame.pointsPerFoot));
  layout.reserveFirstFit([{ entities: noteEntities, boxes }]);
  return layout;
}

/** The target ID of each dimension and note is its key in `params`. */
export function drawFoundationSection(params: FoundationParams, context: DrawingContext): Drawing {
  const { viewport, formatter } = context;
  const isCompact = viewport.heightPt < COMPACT_HEIGHT_PT;
  const hasThicknessDimension = params.wallHeightIn > 0 && !isCompact;
  const topPt = hasThicknessDimension ? DIMENSION_MARGIN_PT : PLAIN_MARGIN_PT;
  // A section at a standard scale is measured on paper, so its wall is never shortened.
  const availableHeightPt = viewport.scales
    ? Infinity
    : viewport.heightPt - topPt - DIMENSION_MARGIN_PT;
  const profile = createSectionProfile(params, availableHeightPt);
  const { footingHalfWidthFt, footingTopY, wallHalfWidthFt, topY, hasWall } = profile;

  const steelItems = listSteelItems(params, profile, context);
  const notes = [
    ...steelItems.map(({ note }) => note),
    ...(hasWall && isCompact ? [createThicknessNote(params, profile, context)] : []),
  ];
  const bounds = {
    minX: -profile.gradeHalfWidthFt,
    minY: 0,
    maxX: profile.gradeHalfWidthFt,
    maxY: topY + (params.boltSpacingIn === null ? 0 : BOLT_PROJECTION_FT),
  };
  const frame = fitFrame(bounds, viewport, {
    topPt,
    rightPt: Math.max(measureNoteMarginPt(notes.map(({ label }) => label)), DIMENSION_MARGIN_PT),
    bottomPt: DIMENSION_MARGIN_PT,
    leftPt: LEFT_MARGIN_PT,
  });
  const { pointsPerFoot } = frame;
  const noteEntities = drawLeaderNotes(notes, bounds.maxX, frame);
  const layout = createLayoutAroundNotes(noteEntities, frame);

  function drawDimension(key: DimensionKey, side: Side, start: Point, end: Point): Entity[] {
    const text = formatter.formatSectionLength(params[key]);
    const label = createLabel({ text, layer: 'dimension', targetId: key }, context);
    return drawSideDimension({ measured: { start, end }, bounds, side }, label, layout);
  }

  const footingBottomLeft = { x: -footingHalfWidthFt, y: 0 };
  const footingTopLeft = { x: -footingHalfWidthFt, y: footingTopY };
  const wallTopLeft = { x: -wallHalfWidthFt, y: topY };
  return {
    frame,
    entities: [
      drawGrade(profile, params.isTrenchPoured, pointsPerFoot),
      ...drawConcrete(profile, pointsPerFoot),
      ...noteEntities,
      ...steelItems.flatMap(({ draw }) => draw(pointsPerFoot)),
      ...drawDimension('footingWidthIn', 'bottom', footingBottomLeft, {
        x: footingHalfWidthFt,
        y: 0,
      }),
      ...drawDimension('footingDepthIn', 'left', footingTopLeft, footingBottomLeft),
      ...(hasWall ? drawDimension('wallHeightIn', 'left', wallTopLeft, footingTopLeft) : []),
      ...(hasThicknessDimension
        ? drawDimension('wallThicknessIn', 'top', { x: wallHalfWidthFt, y: topY }, wallTopLeft)
        : []),
    ],
  };
}
