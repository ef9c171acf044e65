import Fraction from 'fraction.js';
import { convertFractionToNumber } from '../units/convertFraction';
import { convertDecimalToFraction } from '../takeoff/arithmetic';
import { formatDecimal, groupThousands } from '../units/formatDecimal';
import { PRICE_UNITS, type PriceUnit } from './priceUnits';

export const MAX_PRICE_DECIMAL_COUNT = 4;
const CENTS_PER_DOLLAR = 100;

/** The exact product of two decimal strings in cents. Half a cent rounds up. */
export function multiplyToCents(quantity: string, price: string): number {
  return convertFractionToNumber(new Fraction(quantity).mul(price).mul(CENTS_PER_DOLLAR).round());
}

/** The exact price per imperial unit, for comparing prices typed in different systems. */
export function convertToImperialPrice(price: string, unit: PriceUnit): Fraction {
  return convertDecimalToFraction(PRICE_UNITS[unit].factor).mul(price);
}

/** For display only: a converted price is rounded to cents, or to 4 decimals under $1. */
export function convertPrice(price: string, fromUnit: PriceUnit, toUnit: PriceUnit): string {
  if (fromUnit === toUnit) return price;
  const converted = (Number(price) * PRICE_UNITS[fromUnit].factor) / PRICE_UNITS[toUnit].factor;
  return formatDecimal(converted, converted < 1 ? MAX_PRICE_DECIMAL_COUNT : 2);
}

/** Writes a decimal string with cents and any further significant decimals: 165.00, 0.125. */
export function formatPriceDigits(price: string): string {
  const [dollars, decimals = ''] = price.split('.');
  return `${dollars}.${decimals.replace(/0+$/, '').padEnd(2, '0')}`;
}

/** A decimal string as $1,250.50 or $0.125. */
export function formatPrice(price: string): string {
  return `$${groupThousands(formatPriceDigits(price))}`;
}

/** Integer `cents` as $1,250.50. */
export function formatMoney(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return formatPrice(`${digits.slice(0, -2)}.${digits.slice(-2)}`);
}
