import type { BarSize } from '../api/generated/types.gen';
import { sumBy } from '../takeoff/arithmetic';
import { countTrucks } from '../takeoff/order/loads';
import type { Takeoff } from '../takeoff/takeoff';
import { PRICE_UNITS, type CountedMaterial, type PriceBasis, type PriceUnit } from './priceUnits';

/** `figures` are the rows that Results shows for `material`, unrounded and in imperial units. */
interface MaterialFigures {
  material: CountedMaterial;
  figures: number[];
}

const STICK_MATERIALS: Record<BarSize, CountedMaterial> = {
  '#3': 'rebar_stick_3',
  '#4': 'rebar_stick_4',
  '#5': 'rebar_stick_5',
  '#6': 'rebar_stick_6',
};

/** Keeps floating-point noise, as in 100.00000000000001, from rounding up a whole step. */
const ROUND_UP_TOLERANCE = 1e-9;

function countShortLoads({ pours }: Takeoff, shortLoadYd: number): number {
  return countTrucks(
    pours.flatMap(({ loads }) => loads).filter(({ loadYd }) => loadYd < shortLoadYd),
  );
}

/** The materials that `takeoff` needs, in the order of Results. */
export function listNeededMaterials(takeoff: Takeoff, shortLoadYd: number): MaterialFigures[] {
  const materials: MaterialFigures[] = [
    { material: 'concrete_yd', figures: [takeoff.orderedYd] },
    { material: 'short_load_fee', figures: [countShortLoads(takeoff, shortLoadYd)] },
    ...takeoff.rebar.map(({ barSize, orderedStickCount }) => ({
      material: STICK_MATERIALS[barSize],
      figures: [orderedStickCount],
    })),
    { material: 'form_lf', figures: takeoff.formBoards.map(({ lengthFt }) => lengthFt) },
    { material: 'panel', figures: [takeoff.panelCount] },
    { material: 'snap_tie', figures: [takeoff.snapTieCount] },
    { material: 'stake', figures: [takeoff.stakeCount] },
    { material: 'chair', figures: [takeoff.chairCount] },
    { material: 'mesh_sheet', figures: [takeoff.meshSheetCount] },
    { material: 'bolt', figures: [takeoff.boltCount] },
    { material: 'gravel_ton', figures: [takeoff.gravelTons] },
    { material: 'vapor_barrier_sq_ft', figures: [takeoff.vaporBarrierSqFt] },
  ];
  return materials.filter(({ figures }) => figures.some((figure) => figure > 0));
}

/** The imperial quantity of an `other` item; 0 leaves the item out of the budget. */
export function getOtherFigure(takeoff: Takeoff, basis: PriceBasis): number {
  switch (basis) {
    case 'job':
      return Math.min(takeoff.pours.length, 1);
    case 'pour':
      return takeoff.pours.length;
    case 'truck':
      return takeoff.truckCount;
    case 'volume':
      return takeoff.orderedYd;
    case 'area':
      return takeoff.areaSqFt;
    default:
      return 0;
  }
}

/** Converts each of `figures` to `unit`, rounds it as Results does, and returns the decimal sum. */
export function sumRoundedFigures(figures: readonly number[], unit: PriceUnit): string {
  const { factor, decimalCount, isRoundedUp } = PRICE_UNITS[unit];
  const scale = 10 ** decimalCount;
  const total = sumBy(figures, (figure) =>
    isRoundedUp
      ? Math.ceil(figure * factor * scale - ROUND_UP_TOLERANCE) / scale
      : Number((figure * factor).toFixed(decimalCount)),
  );
  return total.toFixed(decimalCount);
}
