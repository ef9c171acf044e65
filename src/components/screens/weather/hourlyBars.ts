import type { ForecastDay } from '../../../utils/api/generated/types.gen';

export const METRICS = ['tempF', 'precipPct', 'windMph', 'evaporationRate'] as const;
export type Metric = (typeof METRICS)[number];

export const HOURS_PER_DAY = 24;

/** The lowest top of each scale, so that a calm day draws short bars. */
const MIN_SCALE_TOPS = { precipPct: 100, windMph: 20, evaporationRate: 0.2 };
/** Temperature has no natural zero: its scale starts this far under the coldest hour. */
const TEMPERATURE_MARGIN_F = 8;

export interface HourlyBar {
  hour: number;
  value: number | null;
  /** 0 to 1. 0 where `value` is null. */
  heightFraction: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** Returns the range of the non-null `values`, or null if there are none. */
export function findRange(values: readonly (number | null)[]): ValueRange | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return { min: Math.min(...knownValues), max: Math.max(...knownValues) };
}

/** Returns the position of `value` in a range, from 0 to 1. */
export function getFraction(value: number, { min, max }: ValueRange): number {
  return max === min ? 0 : (value - min) / (max - min);
}

function getScale(metric: Metric, { min, max }: ValueRange): ValueRange {
  return metric === 'tempF'
    ? { min: min - TEMPERATURE_MARGIN_F, max }
    : { min: 0, max: Math.max(max, MIN_SCALE_TOPS[metric]) };
}

/** Returns one bar per clock hour, also on a daylight-saving day with 23 or 25 `hours`. */
export function listHourlyBars(hours: ForecastDay['hours'], metric: Metric): HourlyBar[] {
  const values = Array.from(
    { length: HOURS_PER_DAY },
    (_, hour) => hours.find((entry) => entry.hour === hour)?.[metric] ?? null,
  );
  const range = findRange(values);
  return values.map((value, hour) => ({
    hour,
    value,
    heightFraction: value === null || !range ? 0 : getFraction(value, getScale(metric, range)),
  }));
}
