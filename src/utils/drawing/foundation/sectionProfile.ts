import type { FoundationParams } from '../../api/generated/types.gen';
import type { LineSegment, Point } from '../../geometry/point';
import { createRectangleContour } from '../../geometry/shapes';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import type { Entity } from '../drawing';
import { drawContour, drawFill, drawPolyline } from '../outlines';

/** The section as drawn, centered on x = 0 with the bottom of the footing at y = 0. */
export interface SectionProfile {
  footingHalfWidthFt: number;
  footingTopY: number;
  wallHalfWidthFt: number;
  /** Equals `footingTopY` without a wall. */
  topY: number;
  hasWall: boolean;
  /** The wall is drawn shorter than it is, with a break line. */
  isWallShortened: boolean;
  /** The grade line spans from -`gradeHalfWidthFt` to `gradeHalfWidthFt`. */
  gradeHalfWidthFt: number;
}

/** A wall is shortened to keep this scale, at which its bars can be told apart. */
const MIN_POINTS_PER_FOOT = 30;
const MIN_SHORTENED_WALL_FT = 2.5;
const GRADE_TO_FOOTING_RATIO = 1.5;
const HATCH_PITCH_PT = 5;
const HATCH_SIZE_PT = 4;
const BREAK_SIZE_PT = 4;
/** The height of the break line as a fraction of the wall's. */
const BREAK_HEIGHT_RATIO = 0.25;

export function createSectionProfile(
  params: FoundationParams,
  availableHeightPt: number,
): SectionProfile {
  const footingHalfWidthFt = params.footingWidthIn / INCHES_PER_FOOT / 2;
  const footingTopY = params.footingDepthIn / INCHES_PER_FOOT;
  const wallHeightFt = params.wallHeightIn / INCHES_PER_FOOT;
  const hasWall = wallHeightFt > 0;
  const wallHalfWidthFt = hasWall ? params.wallThicknessIn / INCHES_PER_FOOT / 2 : 0;
  const maxWallHeightFt = Math.max(
    availableHeightPt / MIN_POINTS_PER_FOOT - footingTopY,
    MIN_SHORTENED_WALL_FT,
  );
  return {
    footingHalfWidthFt,
    footingTopY,
    wallHalfWidthFt,
    topY: footingTopY + Math.min(wallHeightFt, maxWallHeightFt),
    hasWall,
    isWallShortened: wallHeightFt > maxWallHeightFt,
    gradeHalfWidthFt: Math.max(footingHalfWidthFt * GRADE_TO_FOOTING_RATIO, wallHalfWidthFt),
  };
}

function drawBlock(halfWidthFt: number, bottomY: number, topY: number): Entity[] {
  const contour = createRectangleContour(
    { x: -halfWidthFt, y: bottomY },
    2 * halfWidthFt,
    topY - bottomY,
  );
  return [drawFill({ ...contour, cutouts: [] }), drawContour(contour, 'outline')];
}

function drawBreakLine(profile: SectionProfile, pointsPerFoot: number): Entity {
  const { wallHalfWidthFt, footingTopY, topY } = profile;
  const sizeFt = BREAK_SIZE_PT / pointsPerFoot;
  const y = footingTopY + (topY - footingTopY) * BREAK_HEIGHT_RATIO;
  const endX = wallHalfWidthFt + 1.5 * sizeFt;
  return drawPolyline(
    [
      { x: -endX, y },
      { x: -sizeFt, y },
      { x: -sizeFt / 2, y: y + sizeFt },
      { x: sizeFt / 2, y: y - sizeFt },
      { x: sizeFt, y },
      { x: endX, y },
    ],
    'outline',
  );
}

export function drawConcrete(profile: SectionProfile, pointsPerFoot: number): Entity[] {
  const { footingHalfWidthFt, footingTopY, wallHalfWidthFt, topY } = profile;
  return [
    ...drawBlock(footingHalfWidthFt, 0, footingTopY),
    ...(profile.hasWall ? drawBlock(wallHalfWidthFt, footingTopY, topY) : []),
    ...(profile.isWallShortened ? [drawBreakLine(profile, pointsPerFoot)] : []),
  ];
}

/** A formed footing stands on the grade, and a trench-poured one is level with it. */
export function drawGrade(
  { footingHalfWidthFt, footingTopY, gradeHalfWidthFt }: SectionProfile,
  isTrenchPoured: boolean,
  pointsPerFoot: number,
): Entity {
  const y = isTrenchPoured ? footingTopY : 0;
  const sizeFt = HATCH_SIZE_PT / pointsPerFoot;
  const pitchFt = HATCH_PITCH_PT / pointsPerFoot;
  const rightLines: LineSegment[] = [
    { start: { x: footingHalfWidthFt, y }, end: { x: gradeHalfWidthFt, y } },
  ];
  for (let x = footingHalfWidthFt + pitchFt; x <= gradeHalfWidthFt; x += pitchFt) {
    rightLines.push({ start: { x, y }, end: { x: x - sizeFt, y: y - sizeFt } });
  }
  for (let sideY = y - pitchFt; sideY > sizeFt; sideY -= pitchFt) {
    rightLines.push({
      start: { x: footingHalfWidthFt + sizeFt, y: sideY },
      end: { x: footingHalfWidthFt, y: sideY - sizeFt },
    });
  }
  const mirrorPoint = (point: Point): Point => ({ x: -point.x, y: point.y });
  const leftLines = rightLines.map(({ start, end }) => ({
    start: mirrorPoint(start),
    end: mirrorPoint(end),
  }));
  return {
    type: 'lineSet',
    layer: 'grade',
    targetId: 'isTrenchPoured',
    lines: [...leftLines, ...rightLines],
  };
}
