import type Fraction from 'fraction.js';

import type { Job, JobElement } from '../api/generated/types.gen';
import { convertSqNmToSqFeet } from '../geometry/area';
import { convertCuNmToYards, sumBy, sumFractions } from './arithmetic';
import { calculateFoundationVolume } from './foundation/foundationVolume';
import type { ElementVolume } from './order/elementVolume';
import {
  addWaste,
  calculateConcreteQuantity,
  calculatePourOrder,
  type PourShare,
} from './order/pourOrder';
import { calculatePierVolume } from './pier/pierVolume';
import { calculateSlabVolume } from './slab/slabVolume';
import { calculateStepsVolume } from './steps/stepsVolume';
import type { ElementOrder, Order, PourOrder } from './order/order';

interface ElementConcrete {
  element: JobElement;
  order: ElementOrder;
  shares: PourShare[];
  areaSqNm: Fraction;
}

function calculateElementVolume({ type, params }: JobElement): ElementVolume {
  switch (type) {
    case 'slab':
      return calculateSlabVolume(params);
    case 'foundation':
      return calculateFoundationVolume(params);
    case 'steps':
      return calculateStepsVolume(params);
    case 'pier':
      return calculatePierVolume(params);
  }
}

function listPourNumbers(shares: readonly PourShare[]): number[] {
  return [...new Set(shares.map((share) => share.pourNumber))].sort((a, b) => a - b);
}

function calculateElementConcrete(job: Job, element: JobElement): ElementConcrete {
  const { areaSqNm, terms } = calculateElementVolume(element);
  const shares = terms
    .filter((term) => term.volumeCuNm.n > 0n)
    .map(({ formula, volumeCuNm, pourNumber = element.pourNumber }) => ({
      formula,
      elementId: element.id,
      pourNumber,
      volumeCuNm,
      withWasteCuNm: addWaste(volumeCuNm, job, pourNumber),
    }));
  const order = {
    ...calculateConcreteQuantity(shares),
    elementId: element.id,
    name: element.name,
    type: element.type,
    pourNumbers: listPourNumbers(shares),
    areaSqFt: convertSqNmToSqFeet(areaSqNm),
    volumeParts: shares.map(({ formula, pourNumber, volumeCuNm }) => ({
      ...formula,
      pourNumber,
      exactYd: convertCuNmToYards(volumeCuNm),
    })),
  };
  return { element, order, shares, areaSqNm };
}

function calculatePours(job: Job, elements: readonly ElementConcrete[]): PourOrder[] {
  const shares = elements.flatMap((concrete) => concrete.shares);
  return listPourNumbers(shares).map((pourNumber) => {
    const pourShares = shares.filter((share) => share.pourNumber === pourNumber);
    const areasSqNm = elements
      .filter(({ element }) => element.pourNumber === pourNumber)
      .map(({ areaSqNm }) => areaSqNm);
    return calculatePourOrder(job, pourNumber, pourShares, sumFractions(areasSqNm));
  });
}

/** The concrete of a job whose elements are valid. It lays out no bars, so it suits each keystroke. */
export function calculateOrder(job: Job): Order {
  const elements = job.elements.map((element) => calculateElementConcrete(job, element));
  const pours = calculatePours(job, elements);
  return {
    exactYd: sumBy(pours, (pour) => pour.exactYd),
    withWasteYd: sumBy(pours, (pour) => pour.withWasteYd),
    orderedYd: sumBy(pours, (pour) => pour.orderedYd),
    truckCount: sumBy(pours, (pour) => pour.truckCount),
    areaSqFt: sumBy(pours, (pour) => pour.areaSqFt),
    extraHalfInchYd: sumBy(pours, (pour) => pour.extraHalfInchYd),
    pours,
    elements: elements.map(({ order }) => order),
  };
}
