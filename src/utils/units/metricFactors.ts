/** Conversion factors, all exact by definition. */
export const NM_PER_MILLIMETER = 1_000_000;
export const NM_PER_CENTIMETER = 10_000_000;
export const NM_PER_METER = 1_000_000_000;
export const MILLIMETERS_PER_INCH = 25.4;
export const METERS_PER_FOOT = 0.3048;
export const SQUARE_METERS_PER_SQUARE_FOOT = 0.09290304;
export const CUBIC_METERS_PER_CUBIC_YARD = 0.764554857984;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const KILOMETERS_PER_MILE = 1.609344;
export const TONNES_PER_SHORT_TON = 0.90718474;
