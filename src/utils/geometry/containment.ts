import { convertFeetToNm } from '../units/nanometers';
import { createLineClipper, getInteriorClipping } from './clipping';
import type { Edge } from './edge';
import type { Point } from './point';

/** Whether `point` is strictly inside the closed boundary that `edges` form. */
export function isPointInside(point: Point, edges: readonly Edge[]): boolean {
  const xNm = convertFeetToNm(point.x);
  const clipping = createLineClipper(edges, 'x')(convertFeetToNm(point.y));
  return getInteriorClipping(clipping).some(({ startNm, endNm }) => startNm < xNm && xNm < endNm);
}
