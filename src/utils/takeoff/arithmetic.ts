import Fraction from 'fraction.js';
import { convertFractionToNumber } from '../units/convertFraction';

import { NM_PER_FOOT } from '../units/nanometers';

const CU_NM_PER_CU_FOOT = BigInt(NM_PER_FOOT) * BigInt(NM_PER_FOOT) * BigInt(NM_PER_FOOT);
export const CU_NM_PER_CU_YARD = 27n * CU_NM_PER_CU_FOOT;
export const ZERO = new Fraction(0);

const DECIMAL_SCALE = 1e12;

/** Reads `value` as the decimal that was typed, to 12 places: 7.1 is 71/10, not its binary form. */
export function convertDecimalToFraction(value: number): Fraction {
  return new Fraction(BigInt(Math.round(value * DECIMAL_SCALE)), BigInt(DECIMAL_SCALE));
}

export function addPercent(value: Fraction, percent: number): Fraction {
  return value.mul(convertDecimalToFraction(percent).div(100).add(1));
}

/** The exact product of integers. Products of lengths in nanometers exceed 2^53. */
export function multiplyIntegers(...factors: number[]): Fraction {
  return new Fraction(factors.reduce((product, factor) => product * BigInt(factor), 1n));
}

/** The exact quotient of a non-negative `dividend` and a positive `divisor`, rounded up. */
export function divideRoundingUp(dividend: Fraction, divisor: bigint): number {
  const denominator = dividend.d * divisor;
  return Number((dividend.n + denominator - 1n) / denominator);
}

export function convertCuNmToYards(volumeCuNm: Fraction): number {
  return convertFractionToNumber(volumeCuNm.div(CU_NM_PER_CU_YARD));
}

export function sumFractions(values: readonly Fraction[]): Fraction {
  return values.length === 0 ? ZERO : values.reduce((sum, value) => sum.add(value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
