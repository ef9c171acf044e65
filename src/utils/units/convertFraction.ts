import type Fraction from 'fraction.js';

/**
 * Replaces `fraction.valueOf()`. On Hermes 0.12, `Number(bigint)` is wrong from 2^63 up, which
 * areas and volumes in nanometers pass. Decimal text converts correctly on every engine.
 */
export function convertFractionToNumber({ s, n, d }: Fraction): number {
  return Number(String(s * n)) / Number(String(d));
}
