import type { PriceItem } from '../../../utils/api/generated/types.gen';
import { listMaterialItems } from '../../../utils/budget/listMaterialItems';
import type { PriceTarget } from '../../../utils/budget/priceForm';
import type { CountedMaterial } from '../../../utils/budget/priceUnits';

export interface PriceEntry extends PriceTarget {
  /** Another item of the same material is the one that budgets use. */
  isDuplicate: boolean;
}

export const PRICE_SECTIONS = [
  { name: 'concrete', materials: ['concrete_yd', 'short_load_fee'] },
  {
    name: 'rebar',
    materials: [
      'rebar_stick_3',
      'rebar_stick_4',
      'rebar_stick_5',
      'rebar_stick_6',
      'mesh_sheet',
      'chair',
      'bolt',
    ],
  },
  { name: 'forms', materials: ['form_lf', 'stake', 'panel', 'snap_tie'] },
  { name: 'base', materials: ['gravel_ton', 'vapor_barrier_sq_ft'] },
] as const satisfies { name: string; materials: CountedMaterial[] }[];

/** One entry for each item of `materials`, and one without an item for each unpriced material. */
export function listPriceEntries(
  items: readonly PriceItem[],
  materials: readonly CountedMaterial[],
): PriceEntry[] {
  return materials.flatMap((material): PriceEntry[] => {
    const materialItems = listMaterialItems(items, material);
    if (materialItems.length === 0) return [{ material, item: null, isDuplicate: false }];
    return materialItems.map((item, index) => ({ material, item, isDuplicate: index > 0 }));
  });
}
