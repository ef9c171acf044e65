import type { JobElement } from '../api/generated/types.gen';
import { listFoundationBarSets } from './foundation/foundationBars';
import { listPierBarSets } from './pier/pierBars';
import type { BarSet } from './rebar/barSet';
import type { LapSettings } from './rebar/laps';
import { listSlabBarSets } from './slab/slabBars';

function listCandidateSets({ type, params }: JobElement, laps: LapSettings): BarSet[] {
  switch (type) {
    case 'slab':
      return listSlabBarSets(params, laps);
    case 'foundation':
      return listFoundationBarSets(params, laps);
    case 'steps':
      return [];
    case 'pier':
      return listPierBarSets(params);
  }
}

/** The bars of a valid element. No set is empty. */
export function listBarSets(element: JobElement, laps: LapSettings): BarSet[] {
  return listCandidateSets(element, laps).filter(
    ({ barCount, lengthNm }) => barCount > 0 && lengthNm > 0,
  );
}
