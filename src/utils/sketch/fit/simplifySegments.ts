import { measureDistanceFt } from '../../geometry/point';
import { getCyclicItem, rotateItems } from '../cyclic';
import { fitCircle, sumMoments } from './leastSquares';
import { measurePolylineLength } from './polyline';
import {
  createStraightSegment,
  intersectLines,
  wrapAngleDeg,
  type Line,
  type Segment,
} from './segment';

/** An arc with a smaller sweep is an unsteady straight edge. */
const MIN_SWEEP_DEG = 30;
const MIN_CORNER_TURN_DEG = 20;
const MAX_FILLET_TURN_DEG = 65;
/** A segment that passes this close to the corner of its neighbors only rounds that corner. */
const MAX_CORNER_CUT = 0.06;
const MAX_CORNER_CUT_LENGTH = 0.25;
/** An arc absorbs a straight neighbor up to this share of their samples and this RMS error. */
const MAX_ARC_EXTENSION_RATIO = 0.3;
const MAX_ARC_EXTENSION_ERROR = 0.011;

/** Rewrites the start of `segments`, or returns null when the rule does not apply there. */
type RewriteRule = (segments: Segment[]) => Segment[] | null;

function measureTurnDeg(first: Line, second: Line): number {
  return Math.abs(wrapAngleDeg(second.headingDeg - first.headingDeg, 360));
}

/** The lines through the two halves of an arc differ by half of its sweep. */
function measureSweepDeg({ points }: Segment): number {
  const firstHalf = createStraightSegment(points.slice(0, Math.floor(points.length / 2) + 1));
  const secondHalf = createStraightSegment(points.slice(Math.ceil(points.length / 2) - 1));
  return 2 * measureTurnDeg(firstHalf, secondHalf);
}

const straightenShallowArc: RewriteRule = ([first, ...rest]) => {
  if (first?.type !== 'curved' || measureSweepDeg(first) >= MIN_SWEEP_DEG) return null;
  return [createStraightSegment(first.points), ...rest];
};

const mergeCollinearSegments: RewriteRule = ([first, second, ...rest]) => {
  if (first?.type !== 'straight' || second?.type !== 'straight') return null;
  if (measureTurnDeg(first, second) >= MIN_CORNER_TURN_DEG) return null;
  return [createStraightSegment([...first.points, ...second.points]), ...rest];
};

const removeCornerCut: RewriteRule = ([first, cut, second, ...rest]) => {
  if (first?.type !== 'straight' || !cut || second?.type !== 'straight') return null;
  if (measurePolylineLength(cut.points) > MAX_CORNER_CUT_LENGTH) return null;
  const corner = intersectLines(first, second);
  const isCut = cut.points.some((point) => measureDistanceFt(point, corner) < MAX_CORNER_CUT);
  return isCut ? [first, second, ...rest] : null;
};

const extendArc: RewriteRule = ([first, second, ...rest]) => {
  if (!first || !second || first.type === second.type) return null;
  const points = [...first.points, ...second.points];
  const straight = first.type === 'straight' ? first : second;
  if (straight.points.length > MAX_ARC_EXTENSION_RATIO * points.length) return null;
  const error = Math.sqrt(fitCircle(sumMoments(points)).squaredError / points.length);
  return error <= MAX_ARC_EXTENSION_ERROR ? [{ type: 'curved', points }, ...rest] : null;
};

/** The neighbors of a fillet absorb its tangent ends, which leaves it looking like a chamfer. */
const restoreFillet: RewriteRule = ([first, fillet, second, ...rest]) => {
  if (first?.type !== 'straight' || fillet?.type !== 'straight' || second?.type !== 'straight')
    return null;
  const turnDeg = Math.max(measureTurnDeg(first, fillet), measureTurnDeg(fillet, second));
  if (turnDeg > MAX_FILLET_TURN_DEG || measureSweepDeg(fillet) < MIN_SWEEP_DEG) return null;
  const tangentCount = Math.ceil(
    Math.min(fillet.points.length, first.points.length, second.points.length) / 4,
  );
  const points = [
    ...first.points.slice(-tangentCount),
    ...fillet.points,
    ...second.points.slice(0, tangentCount),
  ];
  return [
    { ...first, points: first.points.slice(0, -tangentCount) },
    { type: 'curved', points },
    { ...second, points: second.points.slice(tangentCount) },
    ...rest,
  ];
};

/** A contour needs three vertices, which a line with one arc, or two arcs, do not have. */
function splitLongestArc(segments: Segment[]): Segment[] {
  const sampleCounts = segments.map(({ type, points }) => (type === 'curved' ? points.length : 0));
  const rotated = rotateItems(segments, sampleCounts.indexOf(Math.max(...sampleCounts)));
  const { type, points } = getCyclicItem(rotated, 0);
  if (type !== 'curved') return segments;
  const middleIndex = Math.floor(points.length / 2);
  return [
    { type, points: points.slice(0, middleIndex) },
    { type, points: points.slice(middleIndex) },
    ...rotated.slice(1),
  ];
}

/** Rule-based rewriting: applies each rule at each position of the loop until none applies. */
export function simplifySegments(segments: Segment[]): Segment[] {
  for (const rewrite of [
    straightenShallowArc,
    mergeCollinearSegments,
    removeCornerCut,
    extendArc,
    restoreFillet,
  ]) {
    for (let index = 0; index < segments.length; index++) {
      const rewritten = rewrite(rotateItems(segments, index));
      if (rewritten) return simplifySegments(rewritten);
    }
  }
  return segments.length < 3 ? splitLongestArc(segments) : segments;
}
