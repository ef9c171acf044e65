import type { Quantity } from '../i18n/createFormatter';
import { STICK_LENGTH_FT } from '../takeoff/rebar/cutList';
import type { RebarTakeoff } from '../takeoff/rebar/rebar';
import type { Takeoff } from '../takeoff/takeoff';
import { formatTotal } from '../takeoff/working/formatWorking';
import { listMaterialFigures } from '../takeoff/working/listMaterialFigures';
import type { Figure } from '../takeoff/working/working';
import type { TextContext } from './exportContext';

/** One material to buy, in the words and rounding of Results. `detail` can be empty. */
export interface TakeoffRow {
  label: string;
  detail: string;
  quantity: Quantity;
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` };
}

function createRebarRow(rebar: RebarTakeoff, { translate, formatter }: TextContext): TakeoffRow {
  return {
    label: translate('results.rebar.title', {
      barSize: rebar.barSize,
      stickLength: formatter.formatCompactLength(STICK_LENGTH_FT),
    }),
    detail: translate('results.rebar.summary', {
      length: formatter.formatLinearLength(rebar.totalLengthFt).text,
      weight: formatter.formatWeight(rebar.weightLb).text,
      lap: formatter.formatSectionLength(rebar.lapIn),
    }),
    quantity: createQuantity(
      formatter.formatCount(rebar.orderedStickCount),
      translate('results.rebar.stickUnit', { count: rebar.orderedStickCount }),
    ),
  };
}

function createMaterialRow({ working, detail = '' }: Figure, context: TextContext): TakeoffRow {
  const { value, unit } = formatTotal(working, context.formatter);
  const quantity = createQuantity(value, unit || context.translate('exportFile.countUnit'));
  return { label: working.title, detail, quantity };
}

/** Lists the rebar of each size, then the other materials. Concrete is listed per pour instead. */
export function listTakeoffRows(takeoff: Takeoff, context: TextContext): TakeoffRow[] {
  const { translate, formatter } = context;
  const figures = listMaterialFigures(takeoff.elements, { t: translate, formatter });
  return [
    ...takeoff.rebar.map((rebar) => createRebarRow(rebar, context)),
    ...figures.map((figure) => createMaterialRow(figure, context)),
  ];
}
