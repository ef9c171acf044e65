import type { BarSize } from '../../api/generated/types.gen';
import { NM_PER_INCH } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import type { BarRole } from './rebar';

/** `barCount` equal bars. `lengthNm` is the length in place, before any lap is added. */
export interface BarSet {
  role: BarRole;
  barSize: BarSize;
  lengthNm: number;
  barCount: number;
}

export const MAX_BAR_COUNT = 50_000;

/** The clear distance from a bar to the face of the concrete. */
export const COVER_NM = 3 * NM_PER_INCH;

export function countBars(barSets: readonly BarSet[]): number {
  return sumBy(barSets, (barSet) => barSet.barCount);
}

/** How many bars span `spanNm`, less cover at both ends, at no more than `spacingNm` apart. */
export function countSpacedBars(spanNm: number, spacingNm: number): number {
  return Math.max(0, Math.ceil((spanNm - 2 * COVER_NM) / spacingNm)) + 1;
}
