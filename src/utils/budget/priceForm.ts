import type { PriceItem, PriceMaterial } from '../api/generated/types.gen';
import type { UnitSystem } from '../units/unitSystem';
import { convertPrice, formatPriceDigits } from './money';
import { parsePrice, type PriceError } from './parsePrice';
import {
  getDisplayUnit,
  getItemUnit,
  getPriceUnit,
  MATERIAL_BASES,
  type PriceUnit,
} from './priceUnits';

/** What the price editor opens: `item`, or a new item of `material` when `item` is null. */
export interface PriceTarget {
  material: PriceMaterial;
  item: PriceItem | null;
}

export interface PriceForm {
  label: string;
  priceText: string;
  unit: PriceUnit;
}

type PriceFormResult =
  | { values: Pick<PriceItem, 'price' | 'unit'>; error?: never }
  | { values?: never; error: PriceError };

/** The price of `item` in the unit that a reader of `unitSystem` uses. */
export function getDisplayPrice(
  item: PriceItem,
  unitSystem: UnitSystem,
): { price: string; unit: PriceUnit } {
  const itemUnit = getItemUnit(item);
  const unit = getDisplayUnit(itemUnit, unitSystem);
  return { price: convertPrice(item.price, itemUnit, unit), unit };
}

export function createPriceForm(
  { material, item }: PriceTarget,
  unitSystem: UnitSystem,
): PriceForm {
  if (item) {
    const { price, unit } = getDisplayPrice(item, unitSystem);
    return { label: item.label, priceText: formatPriceDigits(price), unit };
  }
  const basis = material === 'other' ? 'reference' : MATERIAL_BASES[material];
  return { label: '', priceText: '', unit: getPriceUnit(basis, unitSystem) };
}

/** An unedited price keeps its stored value and unit, because its text may be a rounded conversion. */
export function readPriceForm(
  form: PriceForm,
  target: PriceTarget,
  unitSystem: UnitSystem,
): PriceFormResult {
  const initialForm = createPriceForm(target, unitSystem);
  if (target.item && form.priceText === initialForm.priceText && form.unit === initialForm.unit) {
    return { values: { price: target.item.price, unit: target.item.unit } };
  }
  const { price, error } = parsePrice(form.priceText);
  return error === undefined ? { values: { price, unit: form.unit } } : { error };
}
