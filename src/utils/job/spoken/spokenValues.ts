import type { BarSize, SpokenLength } from '../../api/generated/types.gen';
import { zBarSize } from '../../api/generated/zod.gen';
import { convertNmToFeet, convertNmToInches } from '../../units/nanometers';
import { NM_PER_UNIT } from '../../units/parseLength';

/** Clamps to the safe integers, because a form cannot store Infinity. Ranges are checked later. */
function convertToNm({ value, unit }: SpokenLength): number {
  const lengthNm = Math.round(value * NM_PER_UNIT[unit]);
  return Math.max(Number.MIN_SAFE_INTEGER, Math.min(lengthNm, Number.MAX_SAFE_INTEGER));
}

export function convertToFeet(length: SpokenLength | null): number | null {
  return length && convertNmToFeet(convertToNm(length));
}

export function convertToInches(length: SpokenLength | null): number | null {
  return length && convertNmToInches(convertToNm(length));
}

/** Returns null if `barNumber` is null or is not a supported size. */
export function findBarSize(barNumber: number | null): BarSize | null {
  return zBarSize.options.find((barSize) => barSize === `#${barNumber}`) ?? null;
}
