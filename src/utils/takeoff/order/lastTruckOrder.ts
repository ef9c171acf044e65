import { createJob } from '../../job/createJob';
import { convertFeetToNm, convertInchesToNm } from '../../units/nanometers';
import { multiplyIntegers, ZERO } from '../arithmetic';
import type { PourOrder } from './order';
import { addWaste, calculatePourOrder } from './pourOrder';

const POUR_NUMBER = 1;

interface LastTruckParams {
  lengthFt: number;
  widthFt: number;
  depthIn: number;
  wastePct: number;
  truckCapacityYd: number;
}

/** Orders a rectangular volume as the only pour of a temporary job. */
export function calculateLastTruckOrder({
  lengthFt,
  widthFt,
  depthIn,
  wastePct,
  truckCapacityYd,
}: LastTruckParams): PourOrder {
  const job = createJob('', '', { wastePct, truckCapacityYd });
  const volumeCuNm = multiplyIntegers(
    convertFeetToNm(lengthFt),
    convertFeetToNm(widthFt),
    convertInchesToNm(depthIn),
  );
  const withWasteCuNm = addWaste(volumeCuNm, job, POUR_NUMBER);
  const share = { elementId: '', pourNumber: POUR_NUMBER, volumeCuNm, withWasteCuNm };
  return calculatePourOrder(job, POUR_NUMBER, [share], ZERO);
}
