import { INCHES_PER_FOOT } from './nanometers';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = SIXTEENTHS_PER_INCH * INCHES_PER_FOOT;

/** Rounds to 1/16 in and carries: 12'-6 1/2", 30'-0". Under one foot, only inches appear: 3/8". */
export function formatFeetInches(lengthIn: number): string {
  const sixteenthCount = countSixteenths(lengthIn);
  if (sixteenthCount < SIXTEENTHS_PER_FOOT) {
    return formatInches(lengthIn);
  }
  const wholeFeet = Math.floor(sixteenthCount / SIXTEENTHS_PER_FOOT);
  const inchesText = formatMixedNumber(sixteenthCount % SIXTEENTHS_PER_FOOT);
  return `${lengthIn < 0 ? '-' : ''}${wholeFeet}'-${inchesText}"`;
}

/** As `formatFeetInches`, without the inches of a whole number of feet: 24', 12'-6". */
export function formatCompactFeetInches(lengthIn: number): string {
  return formatFeetInches(lengthIn).replace('-0"', '');
}

/** Rounds to 1/16 in and never carries into feet: 18", 3 1/2", 3/8". */
export function formatInches(lengthIn: number): string {
  const sixteenthCount = countSixteenths(lengthIn);
  const sign = lengthIn < 0 && sixteenthCount > 0 ? '-' : '';
  return `${sign}${formatMixedNumber(sixteenthCount).replace(/^0 /, '')}"`;
}

function countSixteenths(lengthIn: number): number {
  return Math.round(Math.abs(lengthIn) * SIXTEENTHS_PER_INCH);
}

/** The whole part is always present and the fraction is in lowest terms: "6", "0 1/2". */
function formatMixedNumber(sixteenthCount: number): string {
  const whole = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  let numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  let denominator = SIXTEENTHS_PER_INCH;
  if (numerator === 0) {
    return String(whole);
  }
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${whole} ${numerator}/${denominator}`;
}
