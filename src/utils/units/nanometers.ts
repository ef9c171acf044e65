/** Lengths are calculated as integer nanometers, in which 1/32 in and 1 mm are both exact. */
export const NM_PER_INCH = 25_400_000;
export const NM_PER_FOOT = 304_800_000;
export const INCHES_PER_FOOT = 12;

export function convertFeetToNm(lengthFt: number): number {
  return Math.round(lengthFt * NM_PER_FOOT);
}

export function convertInchesToNm(lengthIn: number): number {
  return Math.round(lengthIn * NM_PER_INCH);
}

export function convertNmToFeet(lengthNm: number): number {
  return lengthNm / NM_PER_FOOT;
}

export function convertNmToInches(lengthNm: number): number {
  return lengthNm / NM_PER_INCH;
}
