import type Fraction from 'fraction.js';

import type { Flight, StepsParams } from '../../api/generated/types.gen';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { multiplyIntegers, ZERO } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementVolume, VolumeTerm } from '../order/elementVolume';

/** The area of the flight's side profile, including its base. */
function measureProfileSqNm(flight: Flight): Fraction {
  const { riserCount } = flight;
  const riserNm = convertInchesToNm(flight.riserHeightIn);
  const treadNm = convertInchesToNm(flight.treadDepthIn);
  const landingNm = convertFeetToNm(flight.landingLengthFt);
  const baseSqNm = multiplyIntegers(
    riserCount * treadNm + landingNm,
    convertInchesToNm(flight.baseThicknessIn),
  );
  if (flight.supportType === 'onGrade') {
    return baseSqNm.add(multiplyIntegers(treadNm, riserNm, riserCount));
  }
  return baseSqNm
    .add(multiplyIntegers(treadNm, riserNm, (riserCount * (riserCount + 1)) / 2))
    .add(multiplyIntegers(landingNm, riserNm, riserCount));
}

function createFlightTerm(flight: Flight, flightIndex: number): VolumeTerm {
  const { widthFt, riserCount } = flight;
  return {
    formula: { kind: 'flight', flightIndex, widthFt, riserCount },
    volumeCuNm: measureProfileSqNm(flight).mul(convertFeetToNm(widthFt)),
  };
}

export const calculateStepsVolume = memoizeByReference(
  ({ flights }: StepsParams): ElementVolume => ({
    areaSqNm: ZERO,
    terms: flights.map(createFlightTerm),
  }),
);
