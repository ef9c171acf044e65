import { convertFeetToNm, convertNmToFeet } from '../units/nanometers';
import { measureSignedAreaSqNm } from './area';
import { traceTraverse, type TraverseLeg } from './traverse';
import type { WallPath, WallPop, WallSegment } from './wallPath';

/** Returns the turn from the heading of the last of `legs` to `headingDeg`, in (-180, 180]. */
export function getTurnToHeadingDeg(legs: readonly TraverseLeg[], headingDeg: number): number {
  const lastHeadingDeg = legs.slice(0, -1).reduce((sum, leg) => sum + leg.angleDeg, 0);
  const turnDeg = headingDeg - lastHeadingDeg;
  return turnDeg - 360 * Math.ceil((turnDeg - 180) / 360);
}

/** The straight way from the end of a traverse to its start. `turnDeg` comes before it. */
export interface ClosingLeg {
  turnDeg: number;
  lengthFt: number;
}

/** Returns null when the way back would retrace the last leg. */
export function findClosingLeg(legs: readonly TraverseLeg[]): ClosingLeg | null {
  const end = traceTraverse(legs)[legs.length];
  if (!end) return null;
  const turnDeg = getTurnToHeadingDeg(legs, (Math.atan2(-end.y, -end.x) * 180) / Math.PI);
  return Math.abs(turnDeg) === 180 ? null : { turnDeg, lengthFt: Math.hypot(end.x, end.y) };
}

/** True for four closed segments with left turns of 90° and equal opposite lengths. */
export function isRectangularPath({ segments, isClosed }: WallPath): boolean {
  return (
    isClosed &&
    segments.length === 4 &&
    segments.every(
      ({ lengthFt, angleDeg }, index) =>
        angleDeg === 90 && lengthFt === segments[index % 2]?.lengthFt,
    )
  );
}

export function isClockwisePath({ segments, isClosed }: WallPath): boolean {
  const outline = traceTraverse(segments);
  return isClosed && measureSignedAreaSqNm({ outline, arcs: [] }).lt(0);
}

/** Maps a segment's index to its index after `reverseSegments`, and back. */
export function getReversedIndex(index: number, segmentCount: number): number {
  return (segmentCount - index) % segmentCount;
}

/** A pop that overruns its segment gets offset 0, which is in range and still not inside it. */
export function reversePop(pop: WallPop, lengthFt: number): WallPop {
  const endNm = convertFeetToNm(pop.offsetFt) + convertFeetToNm(pop.widthFt);
  return { ...pop, offsetFt: convertNmToFeet(Math.max(0, convertFeetToNm(lengthFt) - endNm)) };
}

/** Reverses a closed path. The first segment stays first, and each pop keeps its position and type. */
export function reverseSegments(segments: readonly WallSegment[]): WallSegment[] {
  const reversed = segments.map(({ lengthFt, pops }, index) => ({
    lengthFt,
    angleDeg: 0 - (segments[(index || segments.length) - 1]?.angleDeg ?? 0),
    pops: pops.map((pop) => reversePop(pop, lengthFt)),
  }));
  return [...reversed.slice(0, 1), ...reversed.slice(1).reverse()];
}
