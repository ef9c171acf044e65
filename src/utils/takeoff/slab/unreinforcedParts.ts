import type { SlabParams } from '../../api/generated/types.gen';
import { getCrossAxis, type Axis } from '../../geometry/clipping';
import { interpolatePoint, type Point } from '../../geometry/point';
import { INCHES_PER_FOOT } from '../../units/nanometers';
import { clipSlabGrid, type GridBar } from './slabGrid';

/** Returns a test of whether a bar parallel to `axis` passes within `rangeFt` of a point. */
function createProximityTest(
  bars: readonly GridBar[],
  axis: Axis,
  rangeFt: number,
): (point: Point) => boolean {
  const crossAxis = getCrossAxis(axis);
  const getBucketIndex = (point: Point): number => Math.floor(point[crossAxis] / rangeFt);
  const buckets = new Map<number, GridBar[]>();
  for (const bar of bars.filter((candidate) => candidate.axis === axis)) {
    const bucket = buckets.get(getBucketIndex(bar.start)) ?? [];
    bucket.push(bar);
    buckets.set(getBucketIndex(bar.start), bucket);
  }

  const isNear = ({ start, end }: GridBar, point: Point): boolean =>
    Math.abs(start[crossAxis] - point[crossAxis]) <= rangeFt &&
    start[axis] - rangeFt <= point[axis] &&
    point[axis] <= end[axis] + rangeFt;
  return (point) =>
    [-1, 0, 1].some((shift) =>
      buckets.get(getBucketIndex(point) + shift)?.some((bar) => isNear(bar, point)),
    );
}

/** Whether a part too narrow for a bar across it is over one bar spacing from every other bar. */
export function hasUnreinforcedPart(params: SlabParams): boolean {
  const { bars, droppedPieces } = clipSlabGrid(params);
  if (droppedPieces.length === 0) {
    return false;
  }
  const rangeFt = Math.max(params.barSpacingXIn, params.barSpacingYIn) / INCHES_PER_FOOT;
  const isNearBarAlongX = createProximityTest(bars, 'x', rangeFt);
  const isNearBarAlongY = createProximityTest(bars, 'y', rangeFt);
  return droppedPieces.some(({ start, end }) => {
    const midpoint = interpolatePoint(start, end, 0.5);
    return !isNearBarAlongX(midpoint) && !isNearBarAlongY(midpoint);
  });
}
