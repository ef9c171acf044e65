import type { SlabParams, ThickEdge } from '../../../api/generated/types.gen';
import type { Point } from '../../../geometry/point';
import { EDGE_BAR_SIZE_WITHOUT_GRID } from '../../../takeoff/slab/slabBars';
import { INCHES_PER_FOOT } from '../../../units/nanometers';
import type { DrawingContext, Entity } from '../../drawing';
import { BOLT_PROJECTION_FT } from '../../foundation/sectionSteel';
import { drawPolyline } from '../../outlines';
import { COVER_FT } from '../../pier/pierCage';
import { BOLT_INSET_RATIO } from '../plan/drawSlabSheetPlan';
import { drawDot } from '../plan/planSteel';
import { describeReinforcement } from '../plan/slabCallouts';

/** The top of the slab's edge is the origin, and the slab continues to the right of `endX`. */
interface EdgeProfile {
  thicknessFt: number;
  /** 0 for an edge that is not thickened. */
  widthFt: number;
  depthFt: number;
  /** Where the underside reaches the slab's own thickness. */
  slabStartX: number;
  endX: number;
}

interface Part {
  text: string;
  anchor: Point;
  entities: Entity[];
}

const VISIBLE_SLAB_LENGTH_FT = 1;
const BAR_RADIUS_FT = 0.4 / INCHES_PER_FOOT;
const VAPOR_BARRIER_GAP_FT = 0.4 / INCHES_PER_FOOT;
const BOLT_HOOK_FT = 1.25 / INCHES_PER_FOOT;
const GRAVEL_HATCH_PITCH_FT = 1.5 / INCHES_PER_FOOT;
/** In multiples of the slab's thickness, from the top of its cut end. */
const BREAK_LINE_SHAPE: readonly Point[] = [
  { x: 0, y: 0.25 },
  { x: 0, y: -0.3 },
  { x: 0.15, y: -0.4 },
  { x: -0.15, y: -0.6 },
  { x: 0, y: -0.7 },
  { x: 0, y: -1.25 },
];

export function measureProfile(params: SlabParams, thickEdge: ThickEdge | null): EdgeProfile {
  const thicknessFt = params.thicknessIn / INCHES_PER_FOOT;
  const widthFt = (thickEdge?.widthIn ?? 0) / INCHES_PER_FOOT;
  const depthFt = (thickEdge?.depthIn ?? params.thicknessIn) / INCHES_PER_FOOT;
  const slabStartX = widthFt + (params.hasSlopedEdges ? depthFt - thicknessFt : 0);
  const endX = Math.max(slabStartX + VISIBLE_SLAB_LENGTH_FT, 1.5 * VISIBLE_SLAB_LENGTH_FT);
  return { thicknessFt, widthFt, depthFt, slabStartX, endX };
}

export function drawBreakLine({ thicknessFt, endX }: EdgeProfile): Entity {
  const points = BREAK_LINE_SHAPE.map(({ x, y }) => ({
    x: endX + x * thicknessFt,
    y: y * thicknessFt,
  }));
  return drawPolyline(points, 'note');
}

export function listSteelParts(
  params: SlabParams,
  profile: EdgeProfile,
  context: DrawingContext,
): Part[] {
  const { thicknessFt, widthFt, depthFt, endX } = profile;
  const { translate, formatter } = context;
  const { edgeBarCount, boltSpacingIn } = params;
  const parts: Part[] = [];

  const gridText = describeReinforcement(params, context);
  if (gridText) {
    const y = -thicknessFt / 2;
    const spacingFt = params.barSpacingYIn / INCHES_PER_FOOT;
    const crossBarCount = params.barSize ? Math.ceil((endX - COVER_FT) / spacingFt) : 0;
    const crossBars = Array.from({ length: crossBarCount }, (_, index) =>
      drawDot({ x: COVER_FT + index * spacingFt, y: y + BAR_RADIUS_FT }, 'bar', BAR_RADIUS_FT),
    );
    const bar = drawPolyline(
      [
        { x: COVER_FT, y },
        { x: endX, y },
      ],
      params.barSize ? 'bar' : 'rebar',
    );
    parts.push({
      text: gridText,
      anchor: { x: endX - COVER_FT / 2, y },
      entities: [bar, ...crossBars],
    });
  }
  if (widthFt > 0 && edgeBarCount > 0) {
    const y = -Math.max(depthFt - COVER_FT, depthFt / 2);
    const locateBar = (barNumber: number): Point => ({
      x: (widthFt * barNumber) / (edgeBarCount + 1),
      y,
    });
    const barSize = params.barSize ?? EDGE_BAR_SIZE_WITHOUT_GRID;
    parts.push({
      text: translate('sheet.labels.edgeBars', { barCount: edgeBarCount, barSize }),
      anchor: locateBar(edgeBarCount),
      entities: Array.from({ length: edgeBarCount }, (_, index) =>
        drawDot(locateBar(index + 1), 'bar', BAR_RADIUS_FT),
      ),
    });
  }
  if (widthFt > 0 && boltSpacingIn !== null) {
    const top = { x: widthFt * BOLT_INSET_RATIO, y: BOLT_PROJECTION_FT };
    const y = -depthFt / 2;
    parts.push({
      text: translate('drawing.section.bolts', {
        spacing: formatter.formatSectionLength(boltSpacingIn),
      }),
      anchor: top,
      entities: [drawPolyline([top, { x: top.x, y }, { x: top.x + BOLT_HOOK_FT, y }], 'bolt')],
    });
  }
  return parts;
}

export function listBaseParts(
  params: SlabParams,
  profile: EdgeProfile,
  context: DrawingContext,
): Part[] {
  const { thicknessFt, slabStartX, endX } = profile;
  const anchorX = endX - COVER_FT / 2;
  const drawLevel = (y: number, layer: Entity['layer']): Entity =>
    drawPolyline(
      [
        { x: slabStartX, y },
        { x: endX, y },
      ],
      layer,
    );
  const parts: Part[] = [];
  if (params.hasVaporBarrier) {
    const y = -thicknessFt - VAPOR_BARRIER_GAP_FT;
    const text = context.translate('sheet.labels.vaporBarrier');
    parts.push({ text, anchor: { x: anchorX, y }, entities: [drawLevel(y, 'hidden')] });
  }
  if (params.gravelDepthIn > 0) {
    const bottomY = -thicknessFt - params.gravelDepthIn / INCHES_PER_FOOT;
    const hatchCount = Math.floor((endX - slabStartX) / GRAVEL_HATCH_PITCH_FT);
    const lines = Array.from({ length: hatchCount }, (_, index) => {
      const x = endX - index * GRAVEL_HATCH_PITCH_FT;
      return { start: { x, y: -thicknessFt }, end: { x: x - GRAVEL_HATCH_PITCH_FT, y: bottomY } };
    });
    const depth = context.formatter.formatSectionLength(params.gravelDepthIn);
    parts.push({
      text: context.translate('sheet.labels.gravel', { depth }),
      anchor: { x: anchorX, y: (bottomY - thicknessFt) / 2 },
      entities: [{ type: 'lineSet', layer: 'grade', lines }, drawLevel(bottomY, 'grade')],
    });
  }
  return parts;
}
