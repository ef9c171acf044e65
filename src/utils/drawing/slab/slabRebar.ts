import type { SlabParams } from '../../api/generated/types.gen';
import type { Axis } from '../../geometry/clipping';
import type { LineSegment } from '../../geometry/point';
import { layOutSlabGrid } from '../../takeoff/slab/slabGrid';
import type { LineSetEntity } from '../drawing';

/** Bars any closer than this would blur into a solid fill. */
const MIN_BAR_GAP_PT = 3.5;

/**
 * Keeps each row of `bars` that is at least `minGapFt` from the last row kept. `bars` are parallel
 * and in order of their coordinate on `offsetAxis`.
 */
function thinBars(bars: LineSegment[], offsetAxis: Axis, minGapFt: number): LineSegment[] {
  let keptOffsetFt = -Infinity;
  return bars.filter(({ start }) => {
    if (start[offsetAxis] - keptOffsetFt >= minGapFt) {
      keptOffsetFt = start[offsetAxis];
    }
    return start[offsetAxis] === keptOffsetFt;
  });
}

/** Draws the bars that the takeoff counts, or every nth row where the scale cannot show them all. */
export function drawSlabRebar(params: SlabParams, pointsPerFoot: number): LineSetEntity[] {
  const bars = layOutSlabGrid(params);
  if (bars.length === 0) {
    return [];
  }
  const minGapFt = MIN_BAR_GAP_PT / pointsPerFoot;
  const barsAlongX = bars.filter(({ start, end }) => start.y === end.y);
  const barsAlongY = bars.filter(({ start, end }) => start.x === end.x);
  const lines = [...thinBars(barsAlongX, 'y', minGapFt), ...thinBars(barsAlongY, 'x', minGapFt)];
  return [{ type: 'lineSet', layer: 'rebar', lines }];
}
