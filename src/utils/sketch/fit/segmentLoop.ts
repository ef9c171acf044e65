import type { Point } from '../../geometry/point';
import { getCyclicItem, rotateItems } from '../cyclic';
import { addToMoments, fitCircle, measureLineSquaredError, sumMoments } from './leastSquares';
import { measurePolylineLength } from './polyline';
import { createStraightSegment, type Segment } from './segment';

/** The squared error, integrated along the loop, that one more segment must remove. */
const STRAIGHT_PENALTY = 2e-5;
const CURVED_PENALTY = 5e-5;
const MIN_STRAIGHT_SAMPLE_COUNT = 3;
const MIN_CURVED_SAMPLE_COUNT = 6;

/** The cheapest partition of a prefix of the samples, described by its last segment. */
interface Partition {
  cost: number;
  startIndex: number;
  type: Segment['type'];
}

function findBestPartition(samples: Point[], prefixes: Partition[], spacing: number): Partition {
  let best: Partition = { cost: Infinity, startIndex: 0, type: 'straight' };
  const moments = sumMoments([]);
  for (let startIndex = prefixes.length - 1; startIndex >= 0; startIndex--) {
    addToMoments(moments, getCyclicItem(samples, startIndex));
    if (moments.count < MIN_STRAIGHT_SAMPLE_COUNT) continue;
    const prefixCost = getCyclicItem(prefixes, startIndex).cost;

    const straightCost = prefixCost + measureLineSquaredError(moments) * spacing + STRAIGHT_PENALTY;
    if (straightCost < best.cost) best = { cost: straightCost, startIndex, type: 'straight' };

    if (moments.count < MIN_CURVED_SAMPLE_COUNT) continue;
    const curvedCost = prefixCost + fitCircle(moments).squaredError * spacing + CURVED_PENALTY;
    if (curvedCost < best.cost) best = { cost: curvedCost, startIndex, type: 'curved' };
  }
  return best;
}

function segmentPolyline(samples: Point[]): Segment[] {
  const spacing = measurePolylineLength(samples) / samples.length;
  // prefixes[n] partitions the first n samples.
  const prefixes: Partition[] = [{ cost: 0, startIndex: 0, type: 'straight' }];
  while (prefixes.length <= samples.length) {
    prefixes.push(findBestPartition(samples, prefixes, spacing));
  }

  const segments: Segment[] = [];
  for (let endIndex = samples.length; endIndex > 0;) {
    const { startIndex, type } = getCyclicItem(prefixes, endIndex);
    const points = samples.slice(startIndex, endIndex);
    segments.unshift(type === 'straight' ? createStraightSegment(points) : { type, points });
    endIndex = startIndex;
  }
  return segments;
}

/**
 * Segmented least squares: dynamic programming finds the lines and circular arcs with the least
 * sum of squared error and penalties. The first sample is always a breakpoint, so a second pass
 * starts at a breakpoint that the first pass chose freely.
 */
export function segmentLoop(loop: Point[]): Segment[] {
  const firstPass = segmentPolyline(loop);
  const rotated = rotateItems(firstPass, Math.floor(firstPass.length / 2));
  return segmentPolyline(rotated.flatMap((segment) => segment.points));
}
