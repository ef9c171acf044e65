import type { BarSize, FoundationParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import { COVER_NM, type BarSet } from '../rebar/barSet';
import { BAR_DIAMETERS_IN } from '../rebar/barSizes';
import { getCornerBarLengthNm, getLapNm, type LapSettings } from '../rebar/laps';
import { measureFoundation } from './foundationGeometry';

export const CORNER_BARS_PER_HORIZONTAL_BAR = 2;
export const INTERIOR_FOOTING_BAR_COUNT = 2;
/** 3 in of cover under the hook and 1½ in at the top of the wall. */
export const UPRIGHT_COVER_NM = convertInchesToNm(4.5);
const HOOK_DIAMETER_COUNT = 16;

export function getHookLengthIn(barSize: BarSize): number {
  return HOOK_DIAMETER_COUNT * BAR_DIAMETERS_IN[barSize];
}

export function countRunUprights(runLengthNm: number, spacingIn: number): number {
  return Math.ceil(runLengthNm / convertInchesToNm(spacingIn));
}

/** An open wall has one more upright, at its far end. */
export function countEndUprights({ isClosed }: FoundationParams): number {
  return isClosed ? 0 : 1;
}

function listHorizontalBars(
  params: FoundationParams,
  barSize: BarSize,
  laps: LapSettings,
): BarSet[] {
  const { hasCornerBars, horizontalBarCount } = params;
  const { runs, cornerCount } = measureFoundation(params);
  const cornerLapNm = hasCornerBars ? 0 : getLapNm(barSize, laps);
  const barSets = runs.map((run, runIndex): BarSet => ({
    role: 'horizontal',
    barSize,
    lengthNm: run.lengthNm + (runIndex < cornerCount ? cornerLapNm : 0),
    barCount: horizontalBarCount,
  }));
  if (hasCornerBars) {
    barSets.push({
      role: 'corner',
      barSize,
      lengthNm: getCornerBarLengthNm(barSize, laps),
      barCount: CORNER_BARS_PER_HORIZONTAL_BAR * cornerCount * horizontalBarCount,
    });
  }
  return barSets;
}

function listUprights(params: FoundationParams, barSize: BarSize): BarSet[] {
  if (params.wallHeightIn === 0) {
    return [];
  }
  const { runs } = measureFoundation(params);
  const heightNm =
    convertInchesToNm(params.wallHeightIn) + convertInchesToNm(params.footingDepthIn);
  const hookNm = convertInchesToNm(getHookLengthIn(barSize));
  const barCount =
    sumBy(runs, (run) => countRunUprights(run.lengthNm, params.uprightSpacingIn)) +
    countEndUprights(params);
  return [{ role: 'upright', barSize, lengthNm: heightNm - UPRIGHT_COVER_NM + hookNm, barCount }];
}

export function listFoundationBarSets(params: FoundationParams, laps: LapSettings): BarSet[] {
  const { barSize } = params;
  if (barSize === null) {
    return [];
  }
  const interiorBars = params.interiorFootings.map(({ lengthFt }): BarSet => ({
    role: 'interiorFooting',
    barSize,
    lengthNm: convertFeetToNm(lengthFt) - 2 * COVER_NM,
    barCount: INTERIOR_FOOTING_BAR_COUNT,
  }));
  return [
    ...listHorizontalBars(params, barSize, laps),
    ...listUprights(params, barSize),
    ...interiorBars,
  ];
}
