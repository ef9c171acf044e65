import type { FoundationParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { multiplyIntegers, ZERO } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementVolume, VolumeTerm } from '../order/elementVolume';
import { measureFoundation } from './foundationGeometry';

function createFootingTerm(
  kind: 'footing' | 'interiorFooting',
  lengthNm: number,
  widthIn: number,
  depthIn: number,
): VolumeTerm {
  return {
    formula: { kind, lengthFt: convertNmToFeet(lengthNm), widthIn, depthIn },
    volumeCuNm: multiplyIntegers(lengthNm, convertInchesToNm(widthIn), convertInchesToNm(depthIn)),
  };
}

function createWallTerm(lengthNm: number, params: FoundationParams): VolumeTerm {
  const { wallHeightIn: heightIn, wallThicknessIn: thicknessIn } = params;
  return {
    formula: { kind: 'wall', lengthFt: convertNmToFeet(lengthNm), heightIn, thicknessIn },
    volumeCuNm: multiplyIntegers(
      lengthNm,
      convertInchesToNm(heightIn),
      convertInchesToNm(thicknessIn),
    ),
    pourNumber: params.wallPourNumber,
  };
}

export const calculateFoundationVolume = memoizeByReference(
  (params: FoundationParams): ElementVolume => {
    const { perimeterNm } = measureFoundation(params);
    const terms = [
      createFootingTerm('footing', perimeterNm, params.footingWidthIn, params.footingDepthIn),
      ...params.interiorFootings.map(({ lengthFt, widthIn, depthIn }) =>
        createFootingTerm('interiorFooting', convertFeetToNm(lengthFt), widthIn, depthIn),
      ),
      createWallTerm(perimeterNm, params),
    ];
    return { areaSqNm: ZERO, terms };
  },
);
