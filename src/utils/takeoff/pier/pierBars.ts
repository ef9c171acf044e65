import type { BarSize, PierParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { countSpacedBars, COVER_NM, type BarSet } from '../rebar/barSet';

const TIE_BAR_SIZE: BarSize = '#3';
const ROUND_TIE_CLOSURE_NM = convertInchesToNm(14);
const SQUARE_TIE_CLOSURE_NM = convertInchesToNm(8);

function measureTieLengthNm({ shape, sizeIn }: PierParams): number {
  const cageSizeNm = convertInchesToNm(sizeIn) - 2 * COVER_NM;
  return shape === 'round'
    ? Math.round(Math.PI * cageSizeNm) + ROUND_TIE_CLOSURE_NM
    : 4 * cageSizeNm + SQUARE_TIE_CLOSURE_NM;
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
