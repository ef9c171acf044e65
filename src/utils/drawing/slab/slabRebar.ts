import type { SlabParams } from '../../api/generated/types.gen';
import { getCrossAxis, type Axis } from '../../geometry/clipping';
import { layOutSlabGrid, type GridBar } from '../../takeoff/slab/slabGrid';
import type { LineSetEntity } from '../drawing';

/** Bars any closer than this would blur into a solid fill. */
const MIN_BAR_GAP_PT = 3.5;

/**
 * Returns the bars along `axis`, without the rows that are less than `minGapFt` from the last row
 * kept. The rows of `bars` are in ascending order.
 */
function thinBars(bars: readonly GridBar[], axis: Axis, minGapFt: number): GridBar[] {
  const crossAxis = getCrossAxis(axis);
  const keptBars: GridBar[] = [];
  let keptOffsetFt = -Infinity;
  for (const bar of bars) {
    const offsetFt = bar.start[crossAxis];
    if (bar.axis === axis && (offsetFt === keptOffsetFt || offsetFt - keptOffsetFt >= minGapFt)) {
      keptBars.push(bar);
      keptOffsetFt = offsetFt;
    }
  }
  return keptBars;
}

/** Draws the bars that the takeoff counts, or every nth row where the scale cannot show them all. */
export function drawSlabRebar(params: SlabParams, pointsPerFoot: number): LineSetEntity {
  const bars = layOutSlabGrid(params);
  const minGapFt = MIN_BAR_GAP_PT / pointsPerFoot;
  const lines = [...thinBars(bars, 'x', minGapFt), ...thinBars(bars, 'y', minGapFt)];
  return { type: 'lineSet', layer: 'rebar', lines };
}
