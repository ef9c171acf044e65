import { convertFractionToNumber } from '../../units/convertFraction';
import { convertDecimalToFraction, sumBy } from '../arithmetic';
import type { LoadGroup } from './order';

export const QUARTERS_PER_YARD = 4;

function removeEmptyGroups(loads: LoadGroup[]): LoadGroup[] {
  return loads.filter(({ loadYd, truckCount }) => loadYd > 0 && truckCount > 0);
}

export function countTrucks(loads: readonly LoadGroup[]): number {
  return sumBy(loads, (group) => group.truckCount);
}

/** Full trucks, then one truck with the remainder. */
export function splitIntoFullLoads(orderedYd: number, truckCapacityYd: number): LoadGroup[] {
  const ordered = convertDecimalToFraction(orderedYd);
  const capacity = convertDecimalToFraction(truckCapacityYd);
  const fullTruckCount = ordered.div(capacity).floor();
  return removeEmptyGroups([
    { loadYd: truckCapacityYd, truckCount: convertFractionToNumber(fullTruckCount) },
    { loadYd: convertFractionToNumber(ordered.sub(capacity.mul(fullTruckCount))), truckCount: 1 },
  ]);
}

/**
 * Loads that differ by at most a quarter yard. Where the larger would exceed a `truckCapacityYd`
 * that is no multiple of a quarter yard, every truck takes the same unrounded load.
 */
export function splitIntoEvenLoads(
  orderedYd: number,
  truckCount: number,
  truckCapacityYd: number,
): LoadGroup[] {
  const quarterCount = orderedYd * QUARTERS_PER_YARD;
  const smallerLoadYd = Math.floor(quarterCount / truckCount) / QUARTERS_PER_YARD;
  const largerLoadYd = Math.ceil(quarterCount / truckCount) / QUARTERS_PER_YARD;
  if (largerLoadYd > truckCapacityYd) {
    return [{ loadYd: orderedYd / truckCount, truckCount }];
  }
  const largerLoadCount = quarterCount % truckCount;
  return removeEmptyGroups([
    { loadYd: largerLoadYd, truckCount: largerLoadCount },
    { loadYd: smallerLoadYd, truckCount: truckCount - largerLoadCount },
  ]);
}

/** Whether the last of `loads` is under the supplier's short-load size, `shortLoadYd`. */
export function hasShortLoad(loads: readonly LoadGroup[], shortLoadYd: number): boolean {
  const lastGroup = loads[loads.length - 1];
  return lastGroup !== undefined && lastGroup.loadYd < shortLoadYd;
}
