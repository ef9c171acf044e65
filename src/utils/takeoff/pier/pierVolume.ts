import type Fraction from 'fraction.js';

import type { PierParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { multiplyIntegers, ZERO } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementVolume } from '../order/elementVolume';

function measureSectionSqNm({ shape, sizeIn }: PierParams): Fraction {
  const sizeNm = convertInchesToNm(sizeIn);
  return shape === 'round'
    ? multiplyIntegers(Math.round(Math.PI * sizeNm), sizeNm).div(4)
    : multiplyIntegers(sizeNm, sizeNm);
}

export const calculatePierVolume = memoizeByReference((params: PierParams): ElementVolume => {
  const { pierCount, shape, sizeIn, depthFt } = params;
  const volumeCuNm = measureSectionSqNm(params).mul(
    multiplyIntegers(convertFeetToNm(depthFt), pierCount),
  );
  return {
    areaSqNm: ZERO,
    terms: [{ formula: { kind: 'piers', pierCount, shape, sizeIn, depthFt }, volumeCuNm }],
  };
});
