import type { FoundationParams } from '../../api/generated/types.gen';
import { getPointBounds } from '../../geometry/bounds';
import type { Point } from '../../geometry/point';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import { createAnnotationLayout } from '../annotationLayout';
import { DIMENSION_MARGIN_PT } from '../dimensions';
import type { Drawing, DrawingContext, Entity, Layer, PolylineEntity } from '../drawing';
import { createUniformMargins, fitFrame, type Frame, type Margins, type Viewport } from '../frame';
import { insetPolyline } from '../insets';
import { drawPolyline } from '../outlines';
import { listPolylineEdges } from '../polylineEdges';
import { getEdgeTargetId, getPopTargetId } from '../targetIds';
import { drawInteriorFootings } from './interiorFootings';
import { drawGap, drawWallDimension, drawWallNumber } from './planAnnotations';
import { traceWalls, type TracedWalls } from './traceWalls';

export interface PlanStatus {
  /** Walls whose dimension reads "?", because their length in `params` is a placeholder. */
  unknownTargetIds: readonly string[];
  isInvalid: boolean;
}

/** Distances from the dimensioned line: the projection is outward, and the others are inward. */
interface DrawnSection {
  /** Null for a footing without a wall. */
  wallThicknessFt: number | null;
  footingProjectionFt: number;
  footingInsetFt: number;
}

const VALID_STATUS: PlanStatus = { unknownTargetIds: [], isInvalid: false };

/** Minimum sizes as drawn, below which the lines of the wall and its footing would merge. */
const MIN_FOOTING_PROJECTION_PT = 3.5;
const MIN_WALL_THICKNESS_PT = 2;

const ALL_SIDE_MARGINS = createUniformMargins(DIMENSION_MARGIN_PT);
const RECTANGLE_MARGINS = { ...ALL_SIDE_MARGINS, topPt: 14, rightPt: 18 };
/** Below this height the top and bottom margins hold labels without their dimension lines. */
const COMPACT_HEIGHT_PT = 170;
const COMPACT_MARGINS = { ...ALL_SIDE_MARGINS, topPt: 28, bottomPt: 28 };
/** The bottom and the left wall. */
const RECTANGLE_DIMENSION_INDEXES = [0, 3];

function isRectangle({ segments }: FoundationParams, { isLoop }: TracedWalls): boolean {
  const turnsLeft = segments.slice(0, -1).every(({ angleDeg }) => angleDeg === 90);
  return isLoop && segments.length === 4 && turnsLeft;
}

function getMargins(params: FoundationParams, traced: TracedWalls, viewport: Viewport): Margins {
  if (isRectangle(params, traced)) {
    return RECTANGLE_MARGINS;
  }
  return viewport.heightPt < COMPACT_HEIGHT_PT ? COMPACT_MARGINS : ALL_SIDE_MARGINS;
}

/** The footing is centered under the wall. Without a wall, its outer edge is the dimensioned line. */
function getFootingProjectionFt(params: FoundationParams): number {
  if (params.wallHeightIn <= 0) return 0;
  return Math.max(params.footingWidthIn - params.wallThicknessIn, 0) / 2 / INCHES_PER_FOOT;
}

function measureDrawnSection(params: FoundationParams, pointsPerFoot: number): DrawnSection {
  const enlargeToMinimum = (sizeFt: number, minSizePt: number): number =>
    Math.max(sizeFt, minSizePt / pointsPerFoot);
  if (params.wallHeightIn <= 0) {
    const footingInsetFt = enlargeToMinimum(
      params.footingWidthIn / INCHES_PER_FOOT,
      MIN_FOOTING_PROJECTION_PT,
    );
    return { wallThicknessFt: null, footingProjectionFt: 0, footingInsetFt };
  }
  const wallThicknessFt = enlargeToMinimum(
    params.wallThicknessIn / INCHES_PER_FOOT,
    MIN_WALL_THICKNESS_PT,
  );
  const footingProjectionFt = enlargeToMinimum(
    getFootingProjectionFt(params),
    MIN_FOOTING_PROJECTION_PT,
  );
  return {
    wallThicknessFt,
    footingProjectionFt,
    footingInsetFt: wallThicknessFt + footingProjectionFt,
  };
}

function insetFace({ facePoints, isLoop, outsideSign }: TracedWalls, insetFt: number): Point[] {
  return insetPolyline(facePoints, isLoop, insetFt * outsideSign);
}

function fitPlanFrame(params: FoundationParams, traced: TracedWalls, viewport: Viewport): Frame {
  const outerEdge = insetFace(traced, -getFootingProjectionFt(params));
  const bounds = getPointBounds([...outerEdge, ...traced.facePoints]);
  return fitFrame(bounds, viewport, getMargins(params, traced, viewport));
}

function getFaceLayer(targetId: string, { unknownTargetIds, isInvalid }: PlanStatus): Layer {
  if (unknownTargetIds.includes(targetId)) {
    return 'incompleteOutline';
  }
  return isInvalid ? 'invalidOutline' : 'outline';
}

/** A wall follows its pops in the result, so a press on a pop selects the wall. */
function drawWalls(
  traced: TracedWalls,
  wallThicknessFt: number | null,
  status: PlanStatus,
): Entity[] {
  const closeLoop = (points: Point[]): Point[] => [...points, ...points.slice(0, 1)];
  const outsideFace = closeLoop(traced.facePoints);
  const insideFace =
    wallThicknessFt === null ? null : closeLoop(insetFace(traced, wallThicknessFt));

  return traced.walls.flatMap(({ pops, startIndex, endIndex }, wallIndex) => {
    const targetId = getEdgeTargetId(wallIndex);
    const layer = getFaceLayer(targetId, status);
    const facePoints = outsideFace.slice(startIndex, endIndex + 1);
    const entities: Entity[] = pops.map((corners, popIndex) =>
      drawPolyline(
        corners,
        layer === 'incompleteOutline' ? 'hidden' : layer,
        getPopTargetId(wallIndex, popIndex),
      ),
    );
    if (insideFace && layer === 'outline') {
      const outline = [...facePoints, ...insideFace.slice(startIndex, endIndex + 1).reverse()];
      entities.push({ type: 'region', layer: 'wall', targetId, contours: [{ outline, arcs: [] }] });
    }
    return [...entities, drawPolyline(facePoints, layer, targetId)];
  });
}

/** Draws `params` as entered, valid or not. An annotation that has no room is left out. */
export function drawFoundationPlan(
  params: FoundationParams,
  context: DrawingContext,
  status: PlanStatus = VALID_STATUS,
): Drawing {
  const traced = traceWalls(params);
  const { walls, gap, isLoop } = traced;
  const frame = fitPlanFrame(params, traced, context.viewport);
  if (walls.length === 0) {
    return { frame, entities: [] };
  }

  const { pointsPerFoot } = frame;
  const { wallThicknessFt, footingProjectionFt, footingInsetFt } = measureDrawnSection(
    params,
    pointsPerFoot,
  );
  const innerEdge = insetFace(traced, footingInsetFt);
  const footings: PolylineEntity[] = [
    ...[insetFace(traced, -footingProjectionFt), innerEdge].map((points) => ({
      ...drawPolyline(points, 'hidden'),
      isClosed: isLoop,
    })),
    ...drawInteriorFootings(params.interiorFootings, innerEdge, pointsPerFoot),
  ];

  const obstacles = footings.flatMap(({ contour, isClosed }) =>
    listPolylineEdges(contour, isClosed),
  );
  const layout = createAnnotationLayout(frame, gap ? [...obstacles, gap] : obstacles);
  const { unknownTargetIds } = status;
  const input = { layout, context, unknownTargetIds, footingProjectionFt, footingInsetFt };
  const isDimensioned = (wallIndex: number): boolean =>
    !isRectangle(params, traced) || RECTANGLE_DIMENSION_INDEXES.includes(wallIndex);
  // A gap next to a placeholder length has no meaning yet.
  const knownGap = unknownTargetIds.length === 0 ? gap : null;

  return {
    frame,
    entities: [
      ...footings,
      ...drawWalls(traced, wallThicknessFt, status),
      ...(knownGap ? drawGap(knownGap, input) : []),
      ...walls.flatMap((wall, wallIndex) =>
        isDimensioned(wallIndex) ? drawWallDimension(wall, wallIndex, input) : [],
      ),
      ...walls.flatMap((wall, wallIndex) => drawWallNumber(wall, wallIndex, input)),
    ],
  };
}
