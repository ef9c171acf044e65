import type { Formatter } from '../../i18n/createFormatter';
import { formatDecimal } from '../../units/formatDecimal';
import {
  CUBIC_METERS_PER_CUBIC_YARD,
  KILOGRAMS_PER_POUND,
  METERS_PER_FOOT,
  SQUARE_METERS_PER_SQUARE_FOOT,
  TONNES_PER_SHORT_TON,
} from '../../units/metricFactors';
import type { Working, WorkingContext, WorkingUnit } from './working';

interface FormattedAmount {
  value: string;
  unit: string;
}

const METRIC_RATE_FACTORS = {
  bagsPerVolume: 1 / CUBIC_METERS_PER_CUBIC_YARD,
  tonsPerVolume: TONNES_PER_SHORT_TON / CUBIC_METERS_PER_CUBIC_YARD,
  weightPerLength: KILOGRAMS_PER_POUND / METERS_PER_FOOT,
  coverage: SQUARE_METERS_PER_SQUARE_FOOT,
};

/** Formats a line's `amount`. Only a total is rounded up. */
export function formatAmount(
  amount: number,
  unit: WorkingUnit,
  formatter: Formatter,
): FormattedAmount {
  switch (unit) {
    case 'count':
      return { value: formatter.formatCount(amount), unit: '' };
    case 'volume':
    case 'orderedVolume':
      return formatter.formatVolume(amount);
    case 'planLength':
    case 'linearLength':
      return { value: formatter.formatCompactLength(amount), unit: '' };
    case 'area':
      return formatter.formatArea(amount);
    case 'tons':
      return formatter.formatTons(amount);
  }
}

export function formatTotal({ total, unit }: Working, formatter: Formatter): FormattedAmount {
  if (unit === 'orderedVolume') return formatter.formatOrderedVolume(total);
  if (unit === 'planLength') return { value: formatter.formatPlanLength(total), unit: '' };
  if (unit === 'linearLength') return formatter.formatLinearLength(total);
  return formatAmount(total, unit, formatter);
}

/** Formats a constant of a rule to three decimals, so that a reader can redo the arithmetic. */
export function formatRate(
  imperialRate: number,
  kind: keyof typeof METRIC_RATE_FACTORS,
  { t, formatter: { unitSystem } }: WorkingContext,
): string {
  const factor = unitSystem === 'metric' ? METRIC_RATE_FACTORS[kind] : 1;
  return t(`working.rates.${unitSystem}.${kind}`, {
    rate: formatDecimal(imperialRate * factor, 3),
  });
}

export function joinAmount({ value, unit }: FormattedAmount): string {
  return unit ? `${value} ${unit}` : value;
}
