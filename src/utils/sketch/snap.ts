import type { Contour } from '../geometry/contour';
import { measureDistanceFt, translatePoint, type Point } from '../geometry/point';
import { getHeadingDirection } from '../geometry/traverse';
import { METERS_PER_FOOT } from '../units/metricFactors';
import { convertFeetToNm, convertNmToFeet } from '../units/nanometers';
import type { UnitSystem } from '../units/unitSystem';
import { getCyclicItem } from './cyclic';
import { getCrossProduct, getDotProduct, roundPoint, subtractPoints } from './vectors';

export interface CornerSnap {
  point: Point;
  /** Changes whenever the corner snaps to another position. */
  snapId: string;
}

/** A line through a neighboring corner. */
interface Guide {
  origin: Point;
  direction: Point;
}

const STEPS_FT: Record<UnitSystem, number[]> = {
  imperial: [1 / 12, 0.25, 0.5, 1, 2, 5, 10, 20, 50],
  metric: [0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20].map((stepM) => stepM / METERS_PER_FOOT),
};
const MIN_STEP_PT = 6;
const GUIDE_ANGLE_DEG = 45;
/** The distance, in grid steps, from which a guide attracts a corner. */
const GUIDE_RANGE_STEPS = 0.7;

/** Returns the finest round step that a finger can select at the zoom `pointsPerFoot`. */
export function getSnapStepFt(pointsPerFoot: number, unitSystem: UnitSystem): number {
  const stepsFt = STEPS_FT[unitSystem];
  return stepsFt.find((stepFt) => stepFt * pointsPerFoot >= MIN_STEP_PT) ?? Math.max(...stepsFt);
}

export function snapLength(valueFt: number, stepFt: number): number {
  // Adding 0 turns -0 into 0.
  return convertNmToFeet(Math.round(valueFt / stepFt) * convertFeetToNm(stepFt)) + 0;
}

function measureHeadingDeg(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/**
 * Finds a line through `origin` that passes near `point`, at a multiple of 45° to the edge from
 * `farCorner` to `origin` or, failing that, to the grid.
 */
function findGuide(origin: Point, farCorner: Point, point: Point, rangeFt: number): Guide | null {
  const headingDeg = measureHeadingDeg(origin, point);
  const offset = subtractPoints(point, origin);
  const direction = [measureHeadingDeg(farCorner, origin), 0]
    .map((baseDeg) => {
      const stepCount = Math.round((headingDeg - baseDeg) / GUIDE_ANGLE_DEG);
      return getHeadingDirection(baseDeg + stepCount * GUIDE_ANGLE_DEG);
    })
    .find((candidate) => Math.abs(getCrossProduct(candidate, offset)) <= rangeFt);
  return direction ? { origin, direction } : null;
}

/** The coordinates are not finite for parallel guides. */
function intersectGuides(first: Guide, second: Guide): Point {
  const distanceFt =
    getCrossProduct(subtractPoints(second.origin, first.origin), second.direction) /
    getCrossProduct(first.direction, second.direction);
  return translatePoint(first.origin, first.direction, distanceFt);
}

function snapToGuides([first, second]: Guide[], point: Point, stepFt: number): Point {
  if (!first) return { x: snapLength(point.x, stepFt), y: snapLength(point.y, stepFt) };
  const intersection = second && intersectGuides(first, second);
  if (intersection && measureDistanceFt(intersection, point) <= stepFt) return intersection;
  const distanceFt = getDotProduct(subtractPoints(point, first.origin), first.direction);
  return translatePoint(first.origin, first.direction, snapLength(distanceFt, stepFt));
}

/** Snaps a dragged corner to 45° and 90° guides from its neighbors, or else to the grid. */
export function snapCorner(
  { outline }: Contour,
  cornerIndex: number,
  point: Point,
  stepFt: number,
): CornerSnap {
  const guides = [-1, 1].flatMap((indexStep) => {
    const neighbor = getCyclicItem(outline, cornerIndex + indexStep);
    const farCorner = getCyclicItem(outline, cornerIndex + 2 * indexStep);
    return findGuide(neighbor, farCorner, point, GUIDE_RANGE_STEPS * stepFt) ?? [];
  });
  const snapped = roundPoint(snapToGuides(guides, point, stepFt));
  return { point: snapped, snapId: `${snapped.x},${snapped.y}` };
}
