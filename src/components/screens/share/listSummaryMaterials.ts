import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import type { Takeoff } from '../../../utils/takeoff/takeoff';
import { formatTotal, joinAmount } from '../../../utils/takeoff/working/formatWorking';
import { listMaterialFigures } from '../../../utils/takeoff/working/listMaterialFigures';
import type { WorkingContext } from '../../../utils/takeoff/working/working';

export interface SummaryMaterial {
  label: string;
  amount: string;
}

export function listSummaryMaterials(takeoff: Takeoff, context: WorkingContext): SummaryMaterial[] {
  const { t, formatter } = context;
  const stickLength = formatter.formatCompactLength(STICK_LENGTH_FT);
  return [
    ...takeoff.rebar.map(({ barSize, orderedStickCount }) => ({
      label: t('results.rebar.title', { barSize, stickLength }),
      amount: formatter.formatCount(orderedStickCount),
    })),
    ...listMaterialFigures(takeoff.elements, context).map(({ working }) => ({
      label: working.title,
      amount: joinAmount(formatTotal(working, formatter)),
    })),
  ];
}
