import type { Formatter, Quantity } from '../i18n/createFormatter';
import { QUARTERS_PER_YARD } from './order/loads';
import type { ConcreteQuantity } from './order/order';

/**
 * Formats `withWasteYd`, upward where it would otherwise read as the quarter yard below
 * `orderedYd`: 11.252 reads 11.26, because 11.25 would not explain an order of 11.50.
 */
export function formatWithWaste(
  { withWasteYd, orderedYd }: ConcreteQuantity,
  { formatVolume, formatOrderedVolume }: Formatter,
): Quantity {
  const rounded = formatVolume(withWasteYd);
  const lowerQuarter = formatVolume(orderedYd - 1 / QUARTERS_PER_YARD);
  return rounded.value === lowerQuarter.value ? formatOrderedVolume(withWasteYd) : rounded;
}
