import type { FoundationParams } from '../../api/generated/types.gen';
import {
  interpolatePoint,
  measureDistanceFt,
  type LineSegment,
  type Point,
} from '../../geometry/point';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import type { DrawingContext, Entity } from '../drawing';
import { createLabel } from '../labels';
import type { LeaderNote } from '../leaderNotes';
import { drawPolyline } from '../outlines';
import type { SectionProfile } from './sectionProfile';

/** One kind of steel and its note. It has no scale yet, because the notes set the margin. */
export interface SteelItem {
  note: LeaderNote;
  draw: (pointsPerFoot: number) => Entity[];
}

const COVER_FT = 3 / INCHES_PER_FOOT;
const TOP_COVER_FT = 1.5 / INCHES_PER_FOOT;
const BOLT_EMBEDMENT_FT = 7 / INCHES_PER_FOOT;
export const BOLT_PROJECTION_FT = 2.5 / INCHES_PER_FOOT;
const BOLT_HOOK_FT = 1.25 / INCHES_PER_FOOT;
const MAX_BAR_RADIUS_PT = 2.75;
const MIN_BAR_RADIUS_PT = 0.6;
const BAR_RADIUS_TO_PITCH_RATIO = 0.35;

/** With a wall, the footing has two of three or more bars, and one of fewer. */
function countFootingBars({ horizontalBarCount, wallHeightIn }: FoundationParams): number {
  if (wallHeightIn === 0) {
    return horizontalBarCount;
  }
  return horizontalBarCount >= 3 ? 2 : Math.min(horizontalBarCount, 1);
}

function createNote(
  text: string,
  targetId: keyof FoundationParams,
  anchor: Point,
  context: DrawingContext,
): LeaderNote {
  return { label: createLabel({ text, layer: 'note', targetId }, context), anchor };
}

/** Spaces `barCount` bars from `row.start`, which the note points at, to `row.end`. */
function createBarRow(
  row: LineSegment,
  barCount: number,
  text: string,
  context: DrawingContext,
): SteelItem {
  const targetId = 'horizontalBarCount';
  const intervalCount = Math.max(barCount - 1, 1);
  const pitchFt = barCount > 1 ? measureDistanceFt(row.start, row.end) / intervalCount : Infinity;
  return {
    note: createNote(text, targetId, row.start, context),
    draw: (pointsPerFoot) => {
      const fittedRadiusPt = pitchFt * pointsPerFoot * BAR_RADIUS_TO_PITCH_RATIO;
      const radiusPt = Math.max(Math.min(fittedRadiusPt, MAX_BAR_RADIUS_PT), MIN_BAR_RADIUS_PT);
      return Array.from({ length: barCount }, (_, barIndex) => ({
        type: 'circle',
        layer: 'bar',
        targetId,
        center: interpolatePoint(row.start, row.end, barIndex / intervalCount),
        radiusFt: radiusPt / pointsPerFoot,
      }));
    },
  };
}

function listRebarItems(
  params: FoundationParams,
  profile: SectionProfile,
  context: DrawingContext,
): SteelItem[] {
  const { barSize } = params;
  if (barSize === null) {
    return [];
  }
  const { translate, formatter } = context;
  const { footingHalfWidthFt, footingTopY, wallHalfWidthFt, topY } = profile;
  const wallHeightFt = topY - footingTopY;
  const hookY = Math.min(COVER_FT, footingTopY * 0.3);
  const outerBarX = Math.max(footingHalfWidthFt - COVER_FT, footingHalfWidthFt / 2);
  const footingBarCount = countFootingBars(params);
  const wallBarCount = params.horizontalBarCount - footingBarCount;
  const items: SteelItem[] = [];

  if (footingBarCount > 0) {
    const y = Math.min(hookY + COVER_FT / 2, footingTopY / 2);
    const x = footingBarCount === 1 && !profile.hasWall ? 0 : outerBarX;
    const text = translate('drawing.section.footingBars', { barCount: footingBarCount, barSize });
    items.push(
      createBarRow({ start: { x, y }, end: { x: -x, y } }, footingBarCount, text, context),
    );
  }
  if (wallBarCount > 0) {
    const x = wallHalfWidthFt * 0.45;
    const start = { x, y: topY - Math.min(COVER_FT * 1.5, wallHeightFt / 3) };
    const end = { x, y: footingTopY + (start.y - footingTopY) / wallBarCount };
    const text = translate('drawing.section.wallBars', { barCount: wallBarCount, barSize });
    items.push(createBarRow({ start, end }, wallBarCount, text, context));
  }
  if (profile.hasWall) {
    const targetId = 'uprightSpacingIn';
    const spacing = formatter.formatSectionLength(params.uprightSpacingIn);
    const text = translate('drawing.section.uprights', { barSize, spacing });
    const points = [
      { x: 0, y: topY - TOP_COVER_FT },
      { x: 0, y: hookY },
      { x: outerBarX, y: hookY },
    ];
    items.push({
      note: createNote(text, targetId, { x: 0, y: footingTopY + wallHeightFt * 0.42 }, context),
      draw: () => [drawPolyline(points, 'bar', targetId)],
    });
  }
  return items;
}

function createBoltItem(
  spacingIn: number,
  { wallHalfWidthFt, topY }: SectionProfile,
  context: DrawingContext,
): SteelItem {
  const targetId = 'boltSpacingIn';
  const spacing = context.formatter.formatSectionLength(spacingIn);
  const x = -wallHalfWidthFt * 0.4;
  const top = { x, y: topY + BOLT_PROJECTION_FT };
  const bottomY = topY - Math.min(BOLT_EMBEDMENT_FT, topY * 0.35);
  const points = [top, { x, y: bottomY }, { x: x - BOLT_HOOK_FT, y: bottomY }];
  return {
    note: createNote(
      context.translate('drawing.section.bolts', { spacing }),
      targetId,
      top,
      context,
    ),
    draw: () => [drawPolyline(points, 'bolt', targetId)],
  };
}

/** The steel that the takeoff counts. Its positions are schematic. */
export function listSteelItems(
  params: FoundationParams,
  profile: SectionProfile,
  context: DrawingContext,
): SteelItem[] {
  const { boltSpacingIn } = params;
  return [
    ...listRebarItems(params, profile, context),
    ...(boltSpacingIn === null ? [] : [createBoltItem(boltSpacingIn, profile, context)]),
  ];
}
