import type { PourDetails } from '../api/generated/types.gen';
import { getPourDetails } from './pours';

export type PourChanges = Partial<Omit<PourDetails, 'pourNumber'>>;

/** Returns `pours` with `changes` applied to `pourNumber`, which is listed on its first edit. */
export function updatePourDetails(
  pours: readonly PourDetails[],
  pourNumber: number,
  changes: PourChanges,
): PourDetails[] {
  if (pours.some((pour) => pour.pourNumber === pourNumber)) {
    return pours.map((pour) => (pour.pourNumber === pourNumber ? { ...pour, ...changes } : pour));
  }
  return [...pours, { ...getPourDetails(pours, pourNumber), ...changes }];
}
