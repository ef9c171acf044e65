import type { TFunction } from 'i18next';
import type { Formatter } from '../../utils/i18n/createFormatter';
import { formatWithWaste } from '../../utils/takeoff/formatWithWaste';
import { QUARTERS_PER_YARD } from '../../utils/takeoff/order/loads';
import type { PourOrder } from '../../utils/takeoff/order/order';

/** "7.41 exact + 5% waste = 7.78, rounded up". */
export function describeOrder(pour: PourOrder, formatter: Formatter, t: TFunction): string {
  const isMetric = formatter.unitSystem === 'metric';
  return t(isMetric ? 'results.order.workingMetric' : 'results.order.working', {
    exact: formatter.formatVolume(pour.exactYd).value,
    waste: formatter.formatPercent(pour.wastePct),
    withWaste: formatWithWaste(pour, formatter).value,
    step: formatter.formatVolume(1 / QUARTERS_PER_YARD).text,
  });
}
