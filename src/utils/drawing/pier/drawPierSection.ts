import type { PierParams } from '../../api/generated/types.gen';
import { DEFAULT_PIER_PARAMS } from '../../job/defaults';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import { createAnnotationLayout } from '../annotationLayout';
import { DIMENSION_MARGIN_PT, drawSideDimension } from '../dimensions';
import type { Drawing, DrawingContext, Entity } from '../drawing';
import { fitFrame, type Frame, type Viewport } from '../frame';
import { createLabel, type Label } from '../labels';
import { drawLeaderNotes, measureNoteMarginPt } from '../leaderNotes';
import { listPierNotes } from './pierNotes';
import {
  drawCrossSection,
  drawElevation,
  locateInCrossSection,
  type CrossSection,
} from './pierViews';

const SUBSTITUTE_DEPTH_FT = 4;
const VERTICAL_MARGIN_PT = 16;
const VIEW_GAP_PT = 20;
/** The cross-section's share of the width of both views. */
const CROSS_SECTION_WIDTH_RATIO = 0.56;

interface PierLayout {
  frame: Frame;
  crossSection: CrossSection;
}

function substituteUnknownSizes(params: PierParams): PierParams {
  return {
    ...params,
    depthFt: params.depthFt || SUBSTITUTE_DEPTH_FT,
    sizeIn: params.sizeIn || DEFAULT_PIER_PARAMS.sizeIn,
    verticalBarCount: Number.isNaN(params.verticalBarCount)
      ? DEFAULT_PIER_PARAMS.verticalBarCount
      : params.verticalBarCount,
    tieSpacingIn: params.tieSpacingIn || DEFAULT_PIER_PARAMS.tieSpacingIn,
  };
}

/** The frame's scale is the elevation's. The cross-section keeps a legible size at any depth. */
function layOutViews(
  { sizeIn, depthFt }: PierParams,
  viewport: Viewport,
  rightPt: number,
): PierLayout {
  const sizeFt = sizeIn / INCHES_PER_FOOT;
  const viewsWidthPt = viewport.widthPt - DIMENSION_MARGIN_PT - VIEW_GAP_PT - rightPt;
  const crossSectionPt = Math.min(
    viewsWidthPt * CROSS_SECTION_WIDTH_RATIO,
    viewport.heightPt - 2 * DIMENSION_MARGIN_PT,
  );
  const pointsPerFoot = Math.min(
    (viewsWidthPt - crossSectionPt) / sizeFt,
    (viewport.heightPt - 2 * VERTICAL_MARGIN_PT) / depthFt,
  );
  const halfSizeFt = crossSectionPt / 2 / pointsPerFoot;
  const center = { x: sizeFt / 2 + VIEW_GAP_PT / pointsPerFoot + halfSizeFt, y: -depthFt / 2 };
  const frame = fitFrame(
    { minX: -sizeFt / 2, minY: -depthFt, maxX: center.x + halfSizeFt, maxY: 0 },
    viewport,
    {
      topPt: VERTICAL_MARGIN_PT,
      rightPt,
      bottomPt: VERTICAL_MARGIN_PT,
      leftPt: DIMENSION_MARGIN_PT,
    },
  );
  return { frame, crossSection: { center, halfSizeFt } };
}

function drawDimensions(
  entered: PierParams,
  drawn: PierParams,
  { frame, crossSection }: PierLayout,
  context: DrawingContext,
): Entity[] {
  const { formatPlanLength, formatSectionLength } = context.formatter;
  const layout = createAnnotationLayout(frame, []);

  function createSizeLabel(key: 'depthFt' | 'sizeIn', format: (size: number) => string): Label {
    const size = entered[key];
    const text = Number.isNaN(size) ? context.translate('drawing.unknownLength') : format(size);
    return createLabel({ text, layer: 'dimension', targetId: key }, context);
  }

  const faceX = -drawn.sizeIn / INCHES_PER_FOOT / 2;
  const depth = { start: { x: faceX, y: 0 }, end: { x: faceX, y: -drawn.depthFt } };
  const topRight = locateInCrossSection(crossSection, { x: 1, y: 1 }, 1);
  const widestY = drawn.shape === 'round' ? crossSection.center.y : topRight.y;
  const size = {
    start: { x: topRight.x, y: widestY },
    end: { x: topRight.x - 2 * crossSection.halfSizeFt, y: widestY },
  };
  const bounds = { minX: faceX, minY: -drawn.depthFt, maxX: topRight.x, maxY: topRight.y };
  return [
    ...drawSideDimension(
      { measured: depth, bounds, side: 'left' },
      createSizeLabel('depthFt', formatPlanLength),
      layout,
    ),
    ...drawSideDimension(
      { measured: size, bounds, side: 'top' },
      createSizeLabel('sizeIn', formatSectionLength),
      layout,
    ),
  ];
}

/**
 * Draws one pier in elevation, beside its enlarged cross-section. A NaN in `params` is labeled as
 * unknown. Target IDs are the keys of `PierParams`.
 */
export function drawPierSection(params: PierParams, context: DrawingContext): Drawing {
  const drawn = substituteUnknownSizes(params);
  const notes = listPierNotes(params, drawn, context);
  const layout = layOutViews(
    drawn,
    context.viewport,
    measureNoteMarginPt(notes.map(({ label }) => label)),
  );
  const { frame, crossSection } = layout;
  const leaderNotes = notes.map(({ label, position, ratio }) => ({
    label,
    anchor: locateInCrossSection(crossSection, position, ratio),
  }));
  const outlineLayer = Number.isNaN(params.depthFt + params.sizeIn)
    ? 'incompleteOutline'
    : 'outline';
  return {
    frame,
    entities: [
      ...drawElevation(drawn, outlineLayer),
      ...drawCrossSection(drawn, outlineLayer, crossSection, frame.pointsPerFoot),
      ...drawLeaderNotes(leaderNotes, crossSection.center.x + crossSection.halfSizeFt, frame),
      ...drawDimensions(params, drawn, layout, context),
    ],
  };
}
