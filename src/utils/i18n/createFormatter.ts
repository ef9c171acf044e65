import type { TFunction } from 'i18next';
import type { FieldKind } from '../units/fieldKind';
import { formatDecimal, groupThousands } from '../units/formatDecimal';
import { formatCompactFeetInches, formatFeetInches, formatInches } from '../units/formatLength';
import {
  CUBIC_METERS_PER_CUBIC_YARD,
  KILOGRAMS_PER_POUND,
  KILOMETERS_PER_MILE,
  METERS_PER_FOOT,
  MILLIMETERS_PER_INCH,
  SQUARE_METERS_PER_SQUARE_FOOT,
  TONNES_PER_SHORT_TON,
} from '../units/metricFactors';
import { INCHES_PER_FOOT } from '../units/nanometers';
import type { UnitSystem } from '../units/unitSystem';

/** `value` and `unit` can be styled apart; `text` joins them: "8.00 yd³". */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

/** Formats stored imperial values in `unitSystem`. */
export interface Formatter {
  unitSystem: UnitSystem;
  /** 30'-0" or 9.144 m. */
  formatPlanLength: (lengthFt: number) => string;
  /** 24', 12'-6" or 9.144 m. */
  formatCompactLength: (lengthFt: number) => string;
  /** 18", 3 1/2" or 100 mm. */
  formatSectionLength: (lengthIn: number) => string;
  /** The echo of a field; `value` is in the stored unit of `kind`. */
  formatField: (value: number, kind: FieldKind) => string;
  formatCount: (count: number) => string;
  /** `percent` is 5 for 5%. */
  formatPercent: (percent: number) => string;
  /** Two decimals, rounded to nearest. */
  formatVolume: (volumeYd: number) => Quantity;
  /** Two decimals, rounded up so that a converted order is never short. */
  formatOrderedVolume: (volumeYd: number) => Quantity;
  /** At most two decimals: 10 yd³ or 7.65 m³. */
  formatTruckCapacity: (volumeYd: number) => Quantity;
  formatArea: (areaSqFt: number) => Quantity;
  /** A material length, rounded up to a whole foot or meter. */
  formatLinearLength: (lengthFt: number) => Quantity;
  formatWeight: (weightLb: number) => Quantity;
  formatTons: (weightTons: number) => Quantity;
  /** Whole degrees: 72°F or 22°C. */
  formatTemperature: (temperatureF: number) => Quantity;
  formatWindSpeed: (speedMph: number) => Quantity;
  formatEvaporationRate: (rateLbPerSqFtHour: number) => Quantity;
}

/** `factor` converts from the stored imperial unit. */
interface DisplayUnit {
  label: string;
  factor: number;
}

type DisplayUnits = Record<
  'volume' | 'area' | 'linearLength' | 'weight' | 'tons' | 'windSpeed' | 'evaporationRate',
  DisplayUnit
>;

/** Keeps floating-point noise, as in 100.00000000000001, from rounding up a whole step. */
const ROUND_UP_TOLERANCE = 1e-9;

/** Looks up every unit label once, because formatting runs on each keystroke. */
export function createFormatter(t: TFunction, unitSystem: UnitSystem): Formatter {
  const isMetric = unitSystem === 'metric';
  const { volume, area, linearLength, weight, tons, windSpeed, evaporationRate } = isMetric
    ? getMetricUnits(t)
    : getImperialUnits(t);
  const metersLabel = t('units.meters');
  const millimetersLabel = t('units.millimeters');
  const temperatureLabel = t(isMetric ? 'units.celsius' : 'units.fahrenheit');

  function formatPlanLength(lengthFt: number): string {
    return isMetric
      ? `${formatDecimal(lengthFt * METERS_PER_FOOT, 3)} ${metersLabel}`
      : formatFeetInches(lengthFt * INCHES_PER_FOOT);
  }

  function formatSectionLength(lengthIn: number): string {
    return isMetric
      ? `${formatDecimal(lengthIn * MILLIMETERS_PER_INCH, 0)} ${millimetersLabel}`
      : formatInches(lengthIn);
  }

  function formatTruckCapacity(volumeYd: number): Quantity {
    return createQuantity(formatDecimal(volumeYd * volume.factor, 2), volume);
  }

  function formatTemperature(temperatureF: number): Quantity {
    const value = formatDecimal(isMetric ? convertToCelsius(temperatureF) : temperatureF, 0);
    return { value, unit: temperatureLabel, text: `${value}${temperatureLabel}` };
  }

  function formatField(value: number, kind: FieldKind): string {
    switch (kind) {
      case 'planLength':
      case 'coordinate':
        return formatPlanLength(value);
      case 'sectionLength':
        return formatSectionLength(value);
      case 'count':
        return formatCount(value);
      case 'angle':
        return `${formatDecimal(value, 2)}°`;
      case 'percent':
        return formatPercent(value);
      case 'volume':
        return formatTruckCapacity(value).text;
    }
  }

  return {
    unitSystem,
    formatPlanLength,
    formatCompactLength: (lengthFt) =>
      isMetric ? formatPlanLength(lengthFt) : formatCompactFeetInches(lengthFt * INCHES_PER_FOOT),
    formatSectionLength,
    formatField,
    formatCount,
    formatPercent,
    formatVolume: (volumeYd) => formatRounded(volumeYd, volume, 2),
    formatOrderedVolume: (volumeYd) => formatRoundedUp(volumeYd, volume, 2),
    formatTruckCapacity,
    formatArea: (areaSqFt) => formatRounded(areaSqFt, area, isMetric ? 1 : 0),
    formatLinearLength: (lengthFt) => formatRoundedUp(lengthFt, linearLength, 0),
    formatWeight: (weightLb) => formatRounded(weightLb, weight, 0),
    formatTons: (weightTons) => formatRounded(weightTons, tons, 1),
    formatTemperature,
    formatWindSpeed: (speedMph) => formatRounded(speedMph, windSpeed, 0),
    formatEvaporationRate: (rate) => formatRounded(rate, evaporationRate, isMetric ? 1 : 2),
  };
}

function getImperialUnits(t: TFunction): DisplayUnits {
  return {
    volume: { label: t('units.cubicYards'), factor: 1 },
    area: { label: t('units.squareFeet'), factor: 1 },
    linearLength: { label: t('units.linearFeet'), factor: 1 },
    weight: { label: t('units.pounds'), factor: 1 },
    tons: { label: t('units.tons'), factor: 1 },
    windSpeed: { label: t('units.milesPerHour'), factor: 1 },
    evaporationRate: { label: t('units.poundsPerSquareFootHour'), factor: 1 },
  };
}

function getMetricUnits(t: TFunction): DisplayUnits {
  return {
    volume: { label: t('units.cubicMeters'), factor: CUBIC_METERS_PER_CUBIC_YARD },
    area: { label: t('units.squareMeters'), factor: SQUARE_METERS_PER_SQUARE_FOOT },
    linearLength: { label: t('units.meters'), factor: METERS_PER_FOOT },
    weight: { label: t('units.kilograms'), factor: KILOGRAMS_PER_POUND },
    tons: { label: t('units.tonnes'), factor: TONNES_PER_SHORT_TON },
    windSpeed: { label: t('units.kilometersPerHour'), factor: KILOMETERS_PER_MILE },
    evaporationRate: {
      label: t('units.kilogramsPerSquareMeterHour'),
      factor: KILOGRAMS_PER_POUND / SQUARE_METERS_PER_SQUARE_FOOT,
    },
  };
}

function convertToCelsius(temperatureF: number): number {
  return ((temperatureF - 32) * 5) / 9;
}

function formatCount(count: number): string {
  return groupThousands(formatDecimal(count, 0));
}

function formatPercent(percent: number): string {
  return `${formatDecimal(percent, 2)}%`;
}

function formatRounded(storedValue: number, unit: DisplayUnit, decimalCount: number): Quantity {
  return createQuantity((storedValue * unit.factor).toFixed(decimalCount), unit);
}

function formatRoundedUp(storedValue: number, unit: DisplayUnit, decimalCount: number): Quantity {
  const scale = 10 ** decimalCount;
  const stepCount = Math.ceil(storedValue * unit.factor * scale - ROUND_UP_TOLERANCE);
  return createQuantity((stepCount / scale).toFixed(decimalCount), unit);
}

function createQuantity(decimalText: string, unit: DisplayUnit): Quantity {
  const value = groupThousands(decimalText);
  return { value, unit: unit.label, text: `${value} ${unit.label}` };
}
