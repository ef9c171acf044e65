import type { PriceItem, PriceMaterial } from '../api/generated/types.gen';
import {
  CUBIC_METERS_PER_CUBIC_YARD,
  METERS_PER_FOOT,
  SQUARE_METERS_PER_SQUARE_FOOT,
  TONNES_PER_SHORT_TON,
} from '../units/metricFactors';
import type { UnitSystem } from '../units/unitSystem';

/** A material whose quantity comes from the takeoff. */
export type CountedMaterial = Exclude<PriceMaterial, 'other'>;

/** What a price is per, whichever unit system it was typed in. */
export type PriceBasis =
  | 'volume'
  | 'length'
  | 'area'
  | 'weight'
  | 'stick'
  | 'sheet'
  | 'piece'
  | 'shortLoad'
  | 'job'
  | 'pour'
  | 'truck'
  | 'reference';

interface UnitDefinition {
  basis: PriceBasis;
  /** Converts a quantity from the imperial unit of `basis`. */
  factor: number;
  /** The precision at which Results shows a quantity of this unit. */
  decimalCount: number;
  isRoundedUp: boolean;
}

function defineCount(basis: PriceBasis): UnitDefinition {
  return { basis, factor: 1, decimalCount: 0, isRoundedUp: false };
}

const VOLUME = { basis: 'volume', decimalCount: 2, isRoundedUp: true } as const;
const LENGTH = { basis: 'length', decimalCount: 0, isRoundedUp: true } as const;
const AREA = { basis: 'area', isRoundedUp: false } as const;
const WEIGHT = { basis: 'weight', decimalCount: 1, isRoundedUp: false } as const;

/** The keys are the stored values of `PriceItem.unit`. */
export const PRICE_UNITS = {
  yd3: { ...VOLUME, factor: 1 },
  m3: { ...VOLUME, factor: CUBIC_METERS_PER_CUBIC_YARD },
  ft: { ...LENGTH, factor: 1 },
  m: { ...LENGTH, factor: METERS_PER_FOOT },
  ft2: { ...AREA, factor: 1, decimalCount: 0 },
  m2: { ...AREA, factor: SQUARE_METERS_PER_SQUARE_FOOT, decimalCount: 1 },
  ton: { ...WEIGHT, factor: 1 },
  tonne: { ...WEIGHT, factor: TONNES_PER_SHORT_TON },
  stick: defineCount('stick'),
  sheet: defineCount('sheet'),
  piece: defineCount('piece'),
  shortLoad: defineCount('shortLoad'),
  job: defineCount('job'),
  pour: defineCount('pour'),
  truck: defineCount('truck'),
  reference: defineCount('reference'),
} satisfies Record<string, UnitDefinition>;

export type PriceUnit = keyof typeof PRICE_UNITS;

export const MATERIAL_BASES: Record<CountedMaterial, PriceBasis> = {
  concrete_yd: 'volume',
  short_load_fee: 'shortLoad',
  rebar_stick_3: 'stick',
  rebar_stick_4: 'stick',
  rebar_stick_5: 'stick',
  rebar_stick_6: 'stick',
  form_lf: 'length',
  panel: 'piece',
  snap_tie: 'piece',
  stake: 'piece',
  chair: 'piece',
  mesh_sheet: 'sheet',
  bolt: 'piece',
  gravel_ton: 'weight',
  vapor_barrier_sq_ft: 'area',
};

/** The bases of an `other` item. No budget counts the first, which is the default. */
export const OTHER_BASES = [
  'reference',
  'job',
  'pour',
  'truck',
  'volume',
  'area',
] as const satisfies PriceBasis[];

export function getPriceUnit(basis: PriceBasis, unitSystem: UnitSystem): PriceUnit {
  const isMetric = unitSystem === 'metric';
  switch (basis) {
    case 'volume':
      return isMetric ? 'm3' : 'yd3';
    case 'length':
      return isMetric ? 'm' : 'ft';
    case 'area':
      return isMetric ? 'm2' : 'ft2';
    case 'weight':
      return isMetric ? 'tonne' : 'ton';
    default:
      return basis;
  }
}

/** The unit that measures the same thing as `unit` in `unitSystem`. */
export function getDisplayUnit(unit: PriceUnit, unitSystem: UnitSystem): PriceUnit {
  return getPriceUnit(PRICE_UNITS[unit].basis, unitSystem);
}

/**
 * The server stores `unit` as free text. An unknown value reads as the material's imperial unit,
 * or as `reference` for an `other` item.
 */
export function getItemUnit({ material, unit }: PriceItem): PriceUnit {
  const bases = material === 'other' ? OTHER_BASES : ([MATERIAL_BASES[material]] as const);
  const validUnits = bases.flatMap((basis) => [
    getPriceUnit(basis, 'imperial'),
    getPriceUnit(basis, 'metric'),
  ]);
  return validUnits.find((validUnit) => validUnit === unit) ?? getPriceUnit(bases[0], 'imperial');
}
