import type { Job, JobElement } from '../../api/generated/types.gen';
import { sumBy } from '../../takeoff/arithmetic';
import type { Takeoff } from '../../takeoff/takeoff';
import type { SheetContext } from './sheetOptions';

export interface QuantityRow {
  label: string;
  value: string;
}

/** `takeoff` covers one element. A quantity of zero has no row. */
export function listQuantityRows(
  takeoff: Takeoff,
  { translate, formatter }: SheetContext,
): QuantityRow[] {
  const { formatCount } = formatter;
  const formatVolume = (volumeYd: number): string => formatter.formatVolume(volumeYd).text;
  const formatLength = (lengthFt: number): string => formatter.formatLinearLength(lengthFt).text;
  const formatArea = (areaSqFt: number): string => formatter.formatArea(areaSqFt).text;
  const formatTons = (weightTons: number): string => formatter.formatTons(weightTons).text;
  const wallYd = sumBy(
    takeoff.elements.flatMap(({ volumeParts }) => volumeParts),
    (part) => (part.kind === 'wall' ? part.exactYd : 0),
  );

  const concreteRows = [
    ['area', takeoff.areaSqFt, formatArea],
    [wallYd > 0 ? 'footingConcrete' : 'concrete', takeoff.exactYd - wallYd, formatVolume],
    ['wallConcrete', wallYd, formatVolume],
    ['withWaste', takeoff.withWasteYd, formatVolume],
  ] as const;
  const materialRows = [
    ['formBoard', takeoff.formBoardFt, formatLength],
    ['stakes', takeoff.stakeCount, formatCount],
    ['chairs', takeoff.chairCount, formatCount],
    ['mesh', takeoff.meshSheetCount, formatCount],
    ['gravel', takeoff.gravelTons, formatTons],
    ['vaporBarrier', takeoff.vaporBarrierSqFt, formatArea],
    ['sawCut', takeoff.sawCutFt, formatLength],
    ['panels', takeoff.panelCount, formatCount],
    ['snapTies', takeoff.snapTieCount, formatCount],
    ['bolts', takeoff.boltCount, formatCount],
  ] as const;
  const formatRows = (
    rows: readonly (typeof concreteRows | typeof materialRows)[number][],
  ): QuantityRow[] =>
    rows
      .filter(([, quantity]) => quantity > 0)
      .map(([key, quantity, format]) => ({
        label: translate(`sheet.quantities.${key}`),
        value: format(quantity),
      }));

  return [
    ...formatRows(concreteRows),
    ...takeoff.rebar.map(({ barSize, barCount, totalLengthFt }) => ({
      label: translate('sheet.quantities.rebar', { barSize, count: barCount }),
      value: formatLength(totalLengthFt),
    })),
    ...formatRows(materialRows),
  ];
}

/** `takeoff` covers `element` alone. */
export function listNotes(
  element: JobElement,
  takeoff: Takeoff,
  { rebarGrade, seismicCategory }: Pick<Job, 'rebarGrade' | 'seismicCategory'>,
  { translate, formatter }: SheetContext,
): string[] {
  const laps = takeoff.rebar.map(({ barSize, lapIn }) =>
    translate('sheet.notes.lap', { barSize, lap: formatter.formatSectionLength(lapIn) }),
  );
  const hasInteriorFootings =
    element.type === 'foundation' && element.params.interiorFootings.length > 0;
  const isFootingOnly = element.type === 'foundation' && element.params.wallHeightIn === 0;
  return [
    translate('sheet.notes.notEngineered'),
    translate('sheet.notes.followPlans'),
    [translate('sheet.notes.grade', { grade: rebarGrade }), ...laps].join(' '),
    seismicCategory
      ? translate('sheet.notes.seismic', { category: seismicCategory })
      : translate('sheet.notes.seismicUnavailable'),
    translate(isFootingOnly ? 'sheet.notes.slab' : `sheet.notes.${element.type}`),
    ...(hasInteriorFootings ? [translate('sheet.notes.interiorFootings')] : []),
  ];
}
