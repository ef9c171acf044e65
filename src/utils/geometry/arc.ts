import { interpolatePoint, measureDistanceFt, type Point } from './point';

/** A circular arc. Angles run from +x, counter-clockwise positive. */
export interface CircularArc {
  center: Point;
  radiusFt: number;
  startAngleRad: number;
  sweepAngleRad: number;
}

const FULL_TURN_RAD = 2 * Math.PI;
const AXIS_DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

export function convertHeightToBulge(heightFt: number, chordFt: number): number {
  return (2 * heightFt) / chordFt;
}

export function convertBulgeToHeightFt(bulge: number, chordFt: number): number {
  return (bulge * chordFt) / 2;
}

/** `bulge` is the nonzero DXF bulge, tan(sweep / 4). Positive bows to the right of travel. */
export function createCircularArc(start: Point, end: Point, bulge: number): CircularArc {
  const chordMidpoint = interpolatePoint(start, end, 0.5);
  const centerOffsetRatio = (1 - bulge * bulge) / (4 * bulge);
  const center = {
    x: chordMidpoint.x - (end.y - start.y) * centerOffsetRatio,
    y: chordMidpoint.y + (end.x - start.x) * centerOffsetRatio,
  };
  return {
    center,
    radiusFt: (measureDistanceFt(start, end) * (1 + bulge * bulge)) / (4 * Math.abs(bulge)),
    startAngleRad: Math.atan2(start.y - center.y, start.x - center.x),
    sweepAngleRad: 4 * Math.atan(bulge),
  };
}

/** `ratio` is 0 at the arc's start and 1 at its end. */
export function getPointOnArc(arc: CircularArc, ratio: number): Point {
  const angleRad = arc.startAngleRad + arc.sweepAngleRad * ratio;
  return {
    x: arc.center.x + arc.radiusFt * Math.cos(angleRad),
    y: arc.center.y + arc.radiusFt * Math.sin(angleRad),
  };
}

/** The fraction of the sweep at which the arc faces `point`; above 1 when it never does. */
export function getArcRatio(arc: CircularArc, point: Point): number {
  const angleRad = Math.atan2(point.y - arc.center.y, point.x - arc.center.x);
  const turnRad = (angleRad - arc.startAngleRad) * Math.sign(arc.sweepAngleRad);
  return ((turnRad + FULL_TURN_RAD) % FULL_TURN_RAD) / Math.abs(arc.sweepAngleRad);
}

/** The circle's leftmost, rightmost, top and bottom points that lie on the arc, in travel order. */
export function listArcExtremePoints(arc: CircularArc): Point[] {
  return AXIS_DIRECTIONS.map(({ x, y }) => ({
    x: arc.center.x + x * arc.radiusFt,
    y: arc.center.y + y * arc.radiusFt,
  }))
    .filter((point) => getArcRatio(arc, point) < 1)
    .sort((first, second) => getArcRatio(arc, first) - getArcRatio(arc, second));
}

/** The area between the arc and its chord, with the sign of the sweep. */
export function measureArcAreaSqFt({ radiusFt, sweepAngleRad }: CircularArc): number {
  return (radiusFt * radiusFt * (sweepAngleRad - Math.sin(sweepAngleRad))) / 2;
}
