import type Fraction from 'fraction.js';

import type { Job, PourDetails } from '../../api/generated/types.gen';
import { convertSqNmToSqFeet } from '../../geometry/area';
import { NM_PER_INCH } from '../../units/nanometers';
import {
  addPercent,
  convertCuNmToYards,
  CU_NM_PER_CU_YARD,
  divideRoundingUp,
  sumFractions,
} from '../arithmetic';
import type { ConcreteQuantity, PourOrder } from './order';
import { countTrucks, QUARTERS_PER_YARD, splitIntoEvenLoads, splitIntoFullLoads } from './loads';

/** A volume that one element adds to one pour. */
export interface PourShare {
  elementId: string;
  pourNumber: number;
  volumeCuNm: Fraction;
  withWasteCuNm: Fraction;
}

const CU_NM_PER_QUARTER_YARD = CU_NM_PER_CU_YARD / BigInt(QUARTERS_PER_YARD);
/** By bag weight in pounds. The bags yield 0.30, 0.45 and 0.60 ft³. */
export const BAGS_PER_YARD = { 40: 90, 60: 60, 80: 45 } as const;
const MAX_BAG_MIX_YD = 2;
export const HALF_INCH_NM = NM_PER_INCH / 2;

function findPourDetails(job: Job, pourNumber: number): PourDetails | undefined {
  return job.pours.find((details) => details.pourNumber === pourNumber);
}

function getWastePct(job: Job, pourNumber: number): number {
  return findPourDetails(job, pourNumber)?.wastePct ?? job.wastePct;
}

export function addWaste(volumeCuNm: Fraction, job: Job, pourNumber: number): Fraction {
  return addPercent(volumeCuNm, getWastePct(job, pourNumber));
}

function sumWithWaste(shares: readonly PourShare[]): Fraction {
  return sumFractions(shares.map((share) => share.withWasteCuNm));
}

/** Sums `shares` exactly and rounds up once. */
export function calculateConcreteQuantity(shares: readonly PourShare[]): ConcreteQuantity {
  const withWasteCuNm = sumWithWaste(shares);
  return {
    exactYd: convertCuNmToYards(sumFractions(shares.map((share) => share.volumeCuNm))),
    withWasteYd: convertCuNmToYards(withWasteCuNm),
    orderedYd: divideRoundingUp(withWasteCuNm, CU_NM_PER_QUARTER_YARD) / QUARTERS_PER_YARD,
  };
}

/** `shares` are those of pour `pourNumber`, and `areaSqNm` is the area of its slabs. */
export function calculatePourOrder(
  job: Job,
  pourNumber: number,
  shares: readonly PourShare[],
  areaSqNm: Fraction,
): PourOrder {
  const details = findPourDetails(job, pourNumber);
  const isSplitEvenly = details?.isSplitEvenly ?? false;
  const quantity = calculateConcreteQuantity(shares);
  const withWasteCuNm = sumWithWaste(shares);
  const fullLoads = splitIntoFullLoads(quantity.orderedYd, job.truckCapacityYd);
  const truckCount = countTrucks(fullLoads);
  const evenLoads = splitIntoEvenLoads(quantity.orderedYd, truckCount, job.truckCapacityYd);
  return {
    ...quantity,
    pourNumber,
    name: details?.name ?? '',
    elementIds: [...new Set(shares.map((share) => share.elementId))],
    wastePct: getWastePct(job, pourNumber),
    areaSqFt: convertSqNmToSqFeet(areaSqNm),
    extraHalfInchYd: convertCuNmToYards(areaSqNm.mul(HALF_INCH_NM)),
    truckCount,
    isSplitEvenly,
    loads: isSplitEvenly ? evenLoads : fullLoads,
    fullLoads,
    evenLoads,
    isBagMixPractical: quantity.orderedYd <= MAX_BAG_MIX_YD,
    bagCount40Lb: divideRoundingUp(withWasteCuNm.mul(BAGS_PER_YARD[40]), CU_NM_PER_CU_YARD),
    bagCount60Lb: divideRoundingUp(withWasteCuNm.mul(BAGS_PER_YARD[60]), CU_NM_PER_CU_YARD),
    bagCount80Lb: divideRoundingUp(withWasteCuNm.mul(BAGS_PER_YARD[80]), CU_NM_PER_CU_YARD),
  };
}
