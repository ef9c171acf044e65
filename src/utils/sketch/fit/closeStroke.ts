import { measureDistanceFt, type Point } from '../../geometry/point';
import { getCyclicItem } from '../cyclic';
import { measurePolylineLength, removeClosePoints, resamplePolyline } from './polyline';
import { measureSignedArea } from './signedArea';

const TREMOR_DISTANCE = 0.015;
const STROKE_SAMPLE_COUNT = 200;
const LOOP_SAMPLE_COUNT = 100;
/** Less than half of the samples, so that one lobe of a figure eight is never an overshoot. */
const MAX_TRIMMED_SAMPLE_COUNT = 60;
/** Trimming a sample must narrow the gap between the ends by at least this distance. */
const TRIM_COST_PER_SAMPLE = 0.002;
const MAX_GAP = 0.5;
const MIN_AREA = 0.02;
/** A longer stroke is a scribble. */
const MAX_STROKE_LENGTH = 8;

/** Closest-pair search between the head and the tail of `samples`, which are cut at that pair. */
function trimOvershoot(samples: readonly Point[]): Point[] {
  let best = { headCount: 0, tailCount: 0, cost: Infinity };
  for (let headCount = 0; headCount <= MAX_TRIMMED_SAMPLE_COUNT; headCount++) {
    const head = getCyclicItem(samples, headCount);
    for (let tailCount = 0; headCount + tailCount <= MAX_TRIMMED_SAMPLE_COUNT; tailCount++) {
      const gap = measureDistanceFt(head, getCyclicItem(samples, -1 - tailCount));
      const cost = gap + (headCount + tailCount) * TRIM_COST_PER_SAMPLE;
      if (cost < best.cost) best = { headCount, tailCount, cost };
    }
  }
  return samples.slice(best.headCount, samples.length - best.tailCount);
}

/** Returns an evenly sampled counter-clockwise loop, or null when `stroke` encloses no area. */
export function closeStroke(stroke: readonly Point[]): Point[] | null {
  const filteredStroke = removeClosePoints(stroke, TREMOR_DISTANCE);
  if (measurePolylineLength(filteredStroke) > MAX_STROKE_LENGTH) return null;

  const samples = trimOvershoot(resamplePolyline(filteredStroke, STROKE_SAMPLE_COUNT));
  const start = getCyclicItem(samples, 0);
  if (measureDistanceFt(start, getCyclicItem(samples, -1)) > MAX_GAP) return null;

  const loop = resamplePolyline([...samples, start], LOOP_SAMPLE_COUNT);
  const area = measureSignedArea({ outline: loop, arcs: [] });
  if (Math.abs(area) < MIN_AREA) return null;
  return area > 0 ? loop : loop.reverse();
}
