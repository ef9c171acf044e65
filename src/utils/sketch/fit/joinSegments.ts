import type { Contour } from '../../geometry/contour';
import { interpolatePoint, measureDistanceFt, type Point } from '../../geometry/point';
import { getCyclicItem } from '../cyclic';
import { fitCircle, sumMoments } from './leastSquares';
import { getMiddlePoint } from './polyline';
import { getHeadingDeg, intersectLines, wrapAngleDeg, type Line, type Segment } from './segment';

/** Lines that meet farther than this from their breakpoint are joined by a third edge. */
const MAX_CORNER_DISTANCE = 0.2;

function projectOntoLine(point: Point, line: Line): Point {
  return intersectLines(line, { centroid: point, headingDeg: line.headingDeg + 90 });
}

/** The last of the vertices starts `next`. Each lies on the line of its straight segment. */
function listJointVertices(previous: Segment, next: Segment): Point[] {
  const previousEnd = getCyclicItem(previous.points, -1);
  const breakpoint = interpolatePoint(previousEnd, getCyclicItem(next.points, 0), 0.5);
  if (previous.type === 'straight' && next.type === 'straight') {
    const corner = intersectLines(previous, next);
    return measureDistanceFt(corner, breakpoint) <= MAX_CORNER_DISTANCE
      ? [corner]
      : [projectOntoLine(breakpoint, previous), projectOntoLine(breakpoint, next)];
  }
  if (previous.type === 'straight') return [projectOntoLine(breakpoint, previous)];
  if (next.type === 'straight') return [projectOntoLine(breakpoint, next)];
  return [breakpoint];
}

/** Inscribed angle theorem: the turn at any point of an arc is half of the arc's sweep. */
function fitBulge(start: Point, end: Point, points: Point[]): number {
  const { center, radius } = fitCircle(sumMoments(points));
  const middle = getMiddlePoint(points);
  const apex = interpolatePoint(center, middle, radius / measureDistanceFt(center, middle));
  const turnDeg = wrapAngleDeg(getHeadingDeg(apex, end) - getHeadingDeg(start, apex), 360);
  return Math.tan((turnDeg * Math.PI) / 360);
}

/** Line intersection and projection give the vertices; each arc then passes through two of them. */
export function joinSegments(segments: Segment[]): Contour {
  const joints = segments.map((segment, index) =>
    listJointVertices(getCyclicItem(segments, index - 1), segment),
  );
  const outline = joints.flat();
  const arcs = segments.flatMap(({ type, points }, index) => {
    if (type === 'straight') return [];
    const start = getCyclicItem(getCyclicItem(joints, index), -1);
    const edgeIndex = outline.indexOf(start);
    return [{ edgeIndex, bulge: fitBulge(start, getCyclicItem(outline, edgeIndex + 1), points) }];
  });
  return { outline, arcs };
}
