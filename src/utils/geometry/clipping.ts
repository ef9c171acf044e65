import { convertFeetToNm, convertNmToFeet, NM_PER_FOOT } from '../units/nanometers';
import { listEdgeExtremePoints, type Edge } from './edge';
import type { LineSegment, Point } from './point';

export type Axis = 'x' | 'y';

/** A range of coordinates along a clipped line. */
export interface Interval {
  startNm: number;
  endNm: number;
}

/**
 * The parts of a line inside a boundary, as seen from just below and just above the line's offset.
 * Both are the same array unless the line passes through a vertex or lies on an edge.
 */
export interface LineClipping {
  below: Interval[];
  above: Interval[];
}

/** A part of an edge that crosses each offset from `minOffsetNm` to `maxOffsetNm` once. */
interface MonotonicSpan {
  minOffsetNm: number;
  maxOffsetNm: number;
  getCrossingNm: (offsetNm: number) => number;
}

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

function createSpan({ arc }: Edge, start: Point, end: Point, axis: Axis): MonotonicSpan {
  const crossAxis = getCrossAxis(axis);
  const startNm = convertFeetToNm(start[axis]);
  const endNm = convertFeetToNm(end[axis]);
  const startOffsetNm = convertFeetToNm(start[crossAxis]);
  const endOffsetNm = convertFeetToNm(end[crossAxis]);
  const minOffsetNm = Math.min(startOffsetNm, endOffsetNm);
  const maxOffsetNm = Math.max(startOffsetNm, endOffsetNm);

  if (!arc) {
    const slope = (endNm - startNm) / (endOffsetNm - startOffsetNm);
    const getCrossingNm = (offsetNm: number): number =>
      Math.round(startNm + (offsetNm - startOffsetNm) * slope);
    return { minOffsetNm, maxOffsetNm, getCrossingNm };
  }

  const radiusNm = arc.radiusFt * NM_PER_FOOT;
  const centerNm = arc.center[axis] * NM_PER_FOOT;
  const centerOffsetNm = arc.center[crossAxis] * NM_PER_FOOT;
  const side = Math.sign((startNm + endNm) / 2 - centerNm);
  const getCrossingNm = (offsetNm: number): number => {
    const distanceNm = offsetNm - centerOffsetNm;
    const halfChordNm = Math.sqrt(Math.max(0, (radiusNm - distanceNm) * (radiusNm + distanceNm)));
    return Math.round(centerNm + side * halfChordNm);
  };
  return { minOffsetNm, maxOffsetNm, getCrossingNm };
}

function listSpans(edge: Edge, axis: Axis): MonotonicSpan[] {
  const points = listEdgeExtremePoints(edge);
  return points
    .slice(1)
    .map((end, index) => createSpan(edge, points[index] ?? end, end, axis))
    .filter((span) => span.minOffsetNm < span.maxOffsetNm);
}

/** Even-odd rule: sorted crossings alternate between entering and leaving the boundary. */
function listIntervals(spans: MonotonicSpan[], offsetNm: number): Interval[] {
  const crossingsNm = new Float64Array(spans.map((span) => span.getCrossingNm(offsetNm))).sort();
  const intervals: Interval[] = [];
  for (let index = 1; index < crossingsNm.length; index += 2) {
    intervals.push({ startNm: crossingsNm[index - 1] ?? 0, endNm: crossingsNm[index] ?? 0 });
  }
  return intervals;
}

/**
 * Returns a function that clips the line parallel to `axis`, at the integer `offsetNm` on the
 * other axis, to the closed boundary that `edges` form.
 */
export function createLineClipper(
  edges: readonly Edge[],
  axis: Axis,
): (offsetNm: number) => LineClipping {
  const spans = edges.flatMap((edge) => listSpans(edge, axis));
  const vertexOffsetsNm = new Set(spans.flatMap((span) => [span.minOffsetNm, span.maxOffsetNm]));

  return (offsetNm) => {
    const spansAbove = spans.filter(
      (span) => span.minOffsetNm <= offsetNm && offsetNm < span.maxOffsetNm,
    );
    const above = listIntervals(spansAbove, offsetNm);
    if (!vertexOffsetsNm.has(offsetNm)) {
      return { below: above, above };
    }
    const spansBelow = spans.filter(
      (span) => span.minOffsetNm < offsetNm && offsetNm <= span.maxOffsetNm,
    );
    return { below: listIntervals(spansBelow, offsetNm), above };
  };
}

export function sumIntervalsNm(intervals: readonly Interval[]): number {
  return intervals.reduce((sumNm, { startNm, endNm }) => sumNm + endNm - startNm, 0);
}

/** The side of the clipping with the greater total length. */
export function getLongerClipping({ below, above }: LineClipping): Interval[] {
  return below !== above && sumIntervalsNm(below) > sumIntervalsNm(above) ? below : above;
}

/** The parts of the line that have the interior on both sides, so none lies on an edge. */
export function getInteriorClipping({ below, above }: LineClipping): Interval[] {
  return below
    .flatMap((first) =>
      above.map((second) => ({
        startNm: Math.max(first.startNm, second.startNm),
        endNm: Math.min(first.endNm, second.endNm),
      })),
    )
    .filter(({ startNm, endNm }) => startNm < endNm);
}

/** The plan position of an interval of the line parallel to `axis` at `offsetNm`. */
export function createAxisSegment(axis: Axis, offsetNm: number, interval: Interval): LineSegment {
  const offsetFt = convertNmToFeet(offsetNm);
  const startFt = convertNmToFeet(interval.startNm);
  const endFt = convertNmToFeet(interval.endNm);
  return axis === 'x'
    ? { start: { x: startFt, y: offsetFt }, end: { x: endFt, y: offsetFt } }
    : { start: { x: offsetFt, y: startFt }, end: { x: offsetFt, y: endFt } };
}
