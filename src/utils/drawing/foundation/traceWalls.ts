import { createEdge, type Edge } from '../../geometry/edge';
import { measureDistanceFt, translatePoint, type Point } from '../../geometry/point';
import { traceTraverse } from '../../geometry/traverse';
import { isClockwisePath } from '../../geometry/wallOutline';
import {
  MAX_CLOSING_GAP_NM,
  measureClosingGapNm,
  type WallPath,
  type WallPop,
} from '../../geometry/wallPath';
import { getDirection, getRightNormal } from '../directions';

export interface TracedWall {
  /** From corner to corner, directed so that the outside is on its right. */
  chord: Edge;
  /** The four corners of each pop, in the order entered. */
  pops: Point[][];
  /** The depth of the deepest pop-out. */
  projectionFt: number;
  /** The wall's first and last point in `facePoints`. The last wall of a loop ends past the array. */
  startIndex: number;
  endIndex: number;
}

export interface TracedWalls {
  walls: TracedWall[];
  /** The outside face in travel order, with pops expanded. Consecutive points are distinct. */
  facePoints: Point[];
  /** The path is closed and its ends meet. */
  isLoop: boolean;
  /** Between the ends of a closed path that do not meet. */
  gap: Edge | null;
  /** 1 when the outside is to the right of travel, and -1 on a closed clockwise path. */
  outsideSign: number;
}

const ORIGIN: Point = { x: 0, y: 0 };
const COINCIDENCE_TOLERANCE_FT = 1e-6;

function listPopCorners(
  pop: WallPop,
  start: Point,
  direction: Point,
  outsideSign: number,
): Point[] {
  const normal = getRightNormal(direction);
  const depthFt = (pop.type === 'out' ? pop.depthFt : -pop.depthFt) * outsideSign;
  const first = translatePoint(start, direction, pop.offsetFt);
  const last = translatePoint(first, direction, pop.widthFt);
  return [
    first,
    translatePoint(first, normal, depthFt),
    translatePoint(last, normal, depthFt),
    last,
  ];
}

/** Traces the path as entered: it may be clockwise, open or crossing, and its pops may overlap. */
export function traceWalls({ segments, isClosed }: WallPath): TracedWalls {
  const corners = traceTraverse(segments);
  const isLoop =
    isClosed && segments.length > 2 && measureClosingGapNm(segments) <= MAX_CLOSING_GAP_NM;
  const isClockwise = isClockwisePath({ segments, isClosed });
  const outsideSign = isClockwise ? -1 : 1;
  const createOutwardEdge = (start: Point, end: Point): Edge =>
    isClockwise ? createEdge(end, start) : createEdge(start, end);

  const facePoints = [ORIGIN];
  function appendFacePoint(point: Point): void {
    const previous = facePoints[facePoints.length - 1] ?? ORIGIN;
    if (measureDistanceFt(previous, point) > COINCIDENCE_TOLERANCE_FT) {
      facePoints.push(point);
    }
  }

  const walls = segments.map(({ pops }, segmentIndex): TracedWall => {
    const start = corners[segmentIndex] ?? ORIGIN;
    const end = corners[segmentIndex + 1] ?? ORIGIN;
    const direction = getDirection({ start, end });
    const listCorners = (pop: WallPop): Point[] =>
      listPopCorners(pop, start, direction, outsideSign);
    const sortedPops = [...pops].sort((first, second) => first.offsetFt - second.offsetFt);
    const startIndex = facePoints.length - 1;
    [...sortedPops.flatMap(listCorners), end].forEach(appendFacePoint);
    return {
      chord: createOutwardEdge(start, end),
      pops: pops.map(listCorners),
      projectionFt: Math.max(0, ...pops.map((pop) => (pop.type === 'out' ? pop.depthFt : 0))),
      startIndex,
      endIndex: facePoints.length - 1,
    };
  });

  const gap = createOutwardEdge(corners[segments.length] ?? ORIGIN, ORIGIN);
  return {
    walls,
    facePoints: isLoop && facePoints.length > 1 ? facePoints.slice(0, -1) : facePoints,
    isLoop,
    gap: isClosed && !isLoop && gap.lengthFt > 0 ? gap : null,
    outsideSign,
  };
}
