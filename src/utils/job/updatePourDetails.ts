import type { PourDetails } from '../api/generated/types.gen';

/** Returns `pours` with `changes` applied to `pourNumber`, which is listed on its first edit. */
export function updatePourDetails(
  pours: readonly PourDetails[],
  pourNumber: number,
  changes: Partial<Omit<PourDetails, 'pourNumber'>>,
): PourDetails[] {
  if (pours.some((pour) => pour.pourNumber === pourNumber)) {
    return pours.map((pour) => (pour.pourNumber === pourNumber ? { ...pour, ...changes } : pour));
  }
  const defaults = { name: '', date: null, mixNote: null, wastePct: null, isSplitEvenly: false };
  return [...pours, { pourNumber, ...defaults, ...changes }];
}
