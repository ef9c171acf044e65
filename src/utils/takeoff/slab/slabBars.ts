import type { BarSize, SlabParams } from '../../api/generated/types.gen';
import type { Axis } from '../../geometry/clipping';
import { memoizeByReference } from '../memoizeByReference';
import type { BarSet } from '../rebar/barSet';
import { getCornerBarLengthNm, type LapSettings } from '../rebar/laps';
import { measureSlab } from './slabGeometry';
import { layOutSlabGrid } from './slabGrid';

export const EDGE_BAR_SIZE_WITHOUT_GRID: BarSize = '#4';

function groupGridBars(params: SlabParams, barSize: BarSize, axis: Axis): BarSet[] {
  const role = axis === 'x' ? 'gridAlongX' : 'gridAlongY';
  const countsByLengthNm = new Map<number, number>();
  for (const bar of layOutSlabGrid(params)) {
    if (bar.axis === axis) {
      countsByLengthNm.set(bar.lengthNm, (countsByLengthNm.get(bar.lengthNm) ?? 0) + 1);
    }
  }
  return Array.from(countsByLengthNm, ([lengthNm, barCount]) => ({
    role,
    barSize,
    lengthNm,
    barCount,
  }));
}

const listGridBarSets = memoizeByReference((params: SlabParams): BarSet[] => {
  const { barSize } = params;
  return barSize === null
    ? []
    : [...groupGridBars(params, barSize, 'x'), ...groupGridBars(params, barSize, 'y')];
});

function countThickCorners({ thickEdges, outline }: SlabParams): number {
  const edgeIndexes = new Set(thickEdges.map((thickEdge) => thickEdge.edgeIndex));
  return thickEdges.filter(({ edgeIndex }) => edgeIndexes.has((edgeIndex + 1) % outline.length))
    .length;
}

export function listSlabBarSets(params: SlabParams, laps: LapSettings): BarSet[] {
  const { edgeBarCount } = params;
  const barSize = params.barSize ?? EDGE_BAR_SIZE_WITHOUT_GRID;
  const edgeBars = measureSlab(params).thickEdges.map(({ lengthNm }): BarSet => ({
    role: 'edge',
    barSize,
    lengthNm,
    barCount: edgeBarCount,
  }));
  const cornerBars: BarSet = {
    role: 'corner',
    barSize,
    lengthNm: getCornerBarLengthNm(barSize, laps),
    barCount: edgeBarCount * countThickCorners(params),
  };
  return [...listGridBarSets(params), ...edgeBars, cornerBars];
}
