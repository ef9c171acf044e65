import { convertFeetToNm, convertNmToFeet, NM_PER_INCH } from '../units/nanometers';
import { measureDistanceFt, type LineSegment, type Point } from './point';
import { traceTraverse, type TraverseLeg } from './traverse';

/** A rectangular offset in a wall. `out` goes to the right of travel. */
export interface WallPop {
  type: 'out' | 'in';
  offsetFt: number;
  widthFt: number;
  depthFt: number;
}

export interface WallSegment extends TraverseLeg {
  pops: WallPop[];
}

export interface WallPath {
  segments: WallSegment[];
  isClosed: boolean;
}

/** A straight length of wall between corners or free ends. */
export interface WallRun extends LineSegment {
  lengthNm: number;
}

interface DirectedLeg {
  lengthNm: number;
  headingDeg: number;
}

/** An outline whose ends are at most this far apart is closed. */
export const MAX_CLOSING_GAP_NM = NM_PER_INCH;

const ORIGIN: Point = { x: 0, y: 0 };
const HEADING_TOLERANCE_DEG = 1e-6;

function areHeadingsEqual(firstDeg: number, secondDeg: number): boolean {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg) < HEADING_TOLERANCE_DEG;
}

function expandPops(segment: WallSegment, headingDeg: number): DirectedLeg[] {
  const legs: DirectedLeg[] = [];
  let traveledNm = 0;
  for (const pop of [...segment.pops].sort((a, b) => a.offsetFt - b.offsetFt)) {
    const offsetNm = convertFeetToNm(pop.offsetFt);
    const widthNm = convertFeetToNm(pop.widthFt);
    const depthNm = convertFeetToNm(pop.depthFt);
    const turnDeg = pop.type === 'out' ? -90 : 90;
    legs.push(
      { lengthNm: offsetNm - traveledNm, headingDeg },
      { lengthNm: depthNm, headingDeg: headingDeg + turnDeg },
      { lengthNm: widthNm, headingDeg },
      { lengthNm: depthNm, headingDeg: headingDeg - turnDeg },
    );
    traveledNm = offsetNm + widthNm;
  }
  return [...legs, { lengthNm: convertFeetToNm(segment.lengthFt) - traveledNm, headingDeg }];
}

/** Expands pops and merges consecutive legs that have the same heading. */
function listDirectedLegs(segments: readonly WallSegment[]): DirectedLeg[] {
  const legs: DirectedLeg[] = [];
  let headingDeg = 0;
  for (const segment of segments) {
    for (const leg of expandPops(segment, headingDeg)) {
      const previous = legs[legs.length - 1];
      if (previous && areHeadingsEqual(previous.headingDeg, leg.headingDeg)) {
        previous.lengthNm += leg.lengthNm;
      } else {
        legs.push(leg);
      }
    }
    headingDeg += segment.angleDeg;
  }
  return legs;
}

function traceRuns(legs: readonly DirectedLeg[]): WallRun[] {
  const points = traceTraverse(
    legs.map((leg, index) => ({
      lengthFt: convertNmToFeet(leg.lengthNm),
      angleDeg: (legs[index + 1] ?? leg).headingDeg - leg.headingDeg,
    })),
  );
  return legs.map(({ lengthNm }, index) => ({
    start: points[index] ?? ORIGIN,
    end: points[index + 1] ?? ORIGIN,
    lengthNm,
  }));
}

/**
 * The runs of a wall that starts at (0, 0), heading +x. The last run of a closed path ends at the
 * start, which absorbs the closing gap, and joins the first run when their headings are equal.
 */
export function listWallRuns({ segments, isClosed }: WallPath): WallRun[] {
  const legs = listDirectedLegs(segments);
  const runs = traceRuns(legs);
  const firstRun = runs[0];
  const lastRun = runs[runs.length - 1];
  if (!isClosed || !firstRun || !lastRun || firstRun === lastRun) {
    return runs;
  }

  const { start } = lastRun;
  const closingLengthNm = convertFeetToNm(measureDistanceFt(start, ORIGIN));
  const middleRuns = runs.slice(1, -1);
  if (areHeadingsEqual(legs[legs.length - 1]?.headingDeg ?? 0, 0)) {
    const lengthNm = closingLengthNm + firstRun.lengthNm;
    return [{ start, end: firstRun.end, lengthNm }, ...middleRuns];
  }
  return [firstRun, ...middleRuns, { start, end: ORIGIN, lengthNm: closingLengthNm }];
}

/** The distance from the end of the last segment to the start of the first. */
export function measureClosingGapNm(segments: readonly TraverseLeg[]): number {
  return convertFeetToNm(
    measureDistanceFt(traceTraverse(segments)[segments.length] ?? ORIGIN, ORIGIN),
  );
}
