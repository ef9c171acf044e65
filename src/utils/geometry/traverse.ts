import { convertFeetToNm, convertNmToFeet } from '../units/nanometers';
import type { Point } from './point';

/** `angleDeg` is the turn after the leg, left positive. */
export interface TraverseLeg {
  lengthFt: number;
  angleDeg: number;
}

/** The unit vector of `headingDeg`, counter-clockwise from +x. Exact for multiples of 90°. */
export function getHeadingDirection(headingDeg: number): Point {
  const headingRad = (headingDeg * Math.PI) / 180;
  const x = Math.cos(headingRad);
  const y = Math.sin(headingRad);
  return headingDeg % 90 === 0 ? { x: Math.round(x), y: Math.round(y) } : { x, y };
}

/** Starts at (0, 0), heading +x, and returns `legs.length + 1` points. */
export function traceTraverse(legs: readonly TraverseLeg[]): Point[] {
  const points = [{ x: 0, y: 0 }];
  let xNm = 0;
  let yNm = 0;
  let headingDeg = 0;
  for (const leg of legs) {
    const direction = getHeadingDirection(headingDeg);
    xNm += direction.x * convertFeetToNm(leg.lengthFt);
    yNm += direction.y * convertFeetToNm(leg.lengthFt);
    points.push({ x: convertNmToFeet(xNm), y: convertNmToFeet(yNm) });
    headingDeg += leg.angleDeg;
  }
  return points;
}
