import type { BarSize, PierParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { countSpacedBars, COVER_NM, type BarSet } from '../rebar/barSet';

export const TIE_BAR_SIZE: BarSize = '#3';
export const TIE_CLOSURES_IN: Record<PierParams['shape'], number> = { round: 14, square: 8 };

export function measureCageSizeNm({ sizeIn }: PierParams): number {
  return convertInchesToNm(sizeIn) - 2 * COVER_NM;
}

function measureTieLengthNm(params: PierParams): number {
  const cageSizeNm = measureCageSizeNm(params);
  const perimeterNm = params.shape === 'round' ? Math.round(Math.PI * cageSizeNm) : 4 * cageSizeNm;
  return perimeterNm + convertInchesToNm(TIE_CLOSURES_IN[params.shape]);
}

export function listPierBarSets(params: PierParams): BarSet[] {
  const { pierCount, verticalBarCount, barSize } = params;
  if (verticalBarCount === 0) {
    return [];
  }
  const depthNm = convertFeetToNm(params.depthFt);
  return [
    {
      role: 'vertical',
      barSize,
      lengthNm: depthNm - 2 * COVER_NM,
      barCount: pierCount * verticalBarCount,
    },
    {
      role: 'tie',
      barSize: TIE_BAR_SIZE,
      lengthNm: measureTieLengthNm(params),
      barCount: pierCount * countSpacedBars(depthNm, convertInchesToNm(params.tieSpacingIn)),
    },
  ];
}
