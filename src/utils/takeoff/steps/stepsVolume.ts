import type Fraction from 'fraction.js';

import type { Flight, StepsParams } from '../../api/generated/types.gen';
import {
  convertFeetToNm,
  convertInchesToNm,
  convertNmToFeet,
  convertNmToInches,
} from '../../units/nanometers';
import { multiplyIntegers, sumFractions, ZERO } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';
import type { ElementVolume, VolumeTerm } from '../order/elementVolume';
import type { FlightProfile } from '../order/order';

function createProfile(flight: Flight): FlightProfile {
  const { riserCount, riserHeightIn, treadDepthIn, landingLengthFt, baseThicknessIn } = flight;
  const isSolid = flight.supportType === 'solid';
  return {
    baseLengthFt: convertNmToFeet(
      riserCount * convertInchesToNm(treadDepthIn) + convertFeetToNm(landingLengthFt),
    ),
    baseThicknessIn,
    blockCount: isSolid ? (riserCount * (riserCount + 1)) / 2 : riserCount,
    treadDepthIn,
    riserHeightIn,
    landingLengthFt,
    landingHeightIn: isSolid ? convertNmToInches(riserCount * convertInchesToNm(riserHeightIn)) : 0,
  };
}

function measureProfileSqNm(profile: FlightProfile): Fraction {
  return sumFractions([
    multiplyIntegers(
      convertFeetToNm(profile.baseLengthFt),
      convertInchesToNm(profile.baseThicknessIn),
    ),
    multiplyIntegers(
      profile.blockCount,
      convertInchesToNm(profile.treadDepthIn),
      convertInchesToNm(profile.riserHeightIn),
    ),
    multiplyIntegers(
      convertFeetToNm(profile.landingLengthFt),
      convertInchesToNm(profile.landingHeightIn),
    ),
  ]);
}

function createFlightTerm(flight: Flight, flightIndex: number): VolumeTerm {
  const { widthFt, riserCount } = flight;
  const profile = createProfile(flight);
  return {
    formula: { kind: 'flight', flightIndex, widthFt, riserCount, ...profile },
    volumeCuNm: measureProfileSqNm(profile).mul(convertFeetToNm(widthFt)),
  };
}

export const calculateStepsVolume = memoizeByReference(
  ({ flights }: StepsParams): ElementVolume => ({
    areaSqNm: ZERO,
    terms: flights.map(createFlightTerm),
  }),
);
