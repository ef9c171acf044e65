import type { Job } from '../../api/generated/types.gen';
import { getPourName } from '../../job/pours';
import { convertNmToInches } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import { groupBy } from '../groupBy';
import { formatWithWaste } from '../formatWithWaste';
import { QUARTERS_PER_YARD } from '../order/loads';
import { BAGS_PER_YARD, HALF_INCH_NM } from '../order/pourOrder';
import type { ConcreteQuantity, ElementOrder, Order, PourOrder, VolumePart } from '../order/order';
import { describeVolumePart } from './describeVolumePart';
import { formatRate } from './formatWorking';
import type { RelatedFigure, Working, WorkingContext, WorkingLine } from './working';

const BAG_WEIGHTS_LB = [80, 60, 40] as const;

function describeWaste(
  exactYd: number,
  wastePct: number,
  { t, formatter }: WorkingContext,
): WorkingLine {
  return {
    label: t('working.concrete.waste'),
    formula: t('working.concrete.wasteFormula', {
      percent: formatter.formatPercent(wastePct),
      exact: formatter.formatVolume(exactYd).text,
    }),
    amount: (exactYd * wastePct) / 100,
  };
}

function describeRounding(
  quantity: ConcreteQuantity,
  { t, formatter }: WorkingContext,
): WorkingLine {
  return {
    label: t('working.concrete.rounding'),
    formula: t('working.concrete.roundingFormula', {
      withWaste: formatWithWaste(quantity, formatter).text,
      step: formatter.formatVolume(1 / QUARTERS_PER_YARD).text,
    }),
    amount: quantity.orderedYd - quantity.withWasteYd,
  };
}

function listPourParts(element: ElementOrder, pour: PourOrder): VolumePart[] {
  return element.volumeParts.filter((part) => part.pourNumber === pour.pourNumber);
}

function listPourFigures(job: Job, pour: PourOrder, context: WorkingContext): RelatedFigure[] {
  const { t, formatter } = context;
  const trucks = {
    label: t('working.concrete.trucks'),
    formula: t('working.concrete.trucksFormula', {
      ordered: formatter.formatOrderedVolume(pour.orderedYd).text,
      capacity: formatter.formatTruckCapacity(job.truckCapacityYd).text,
    }),
    text: formatter.formatCount(pour.truckCount),
  };
  const bags = BAG_WEIGHTS_LB.map((weightLb) => ({
    label: t('results.bags.size', { weight: formatter.formatWeight(weightLb).text }),
    formula: t('working.concrete.bagsFormula', {
      withWaste: formatter.formatVolume(pour.withWasteYd).text,
      rate: formatRate(BAGS_PER_YARD[weightLb], 'bagsPerVolume', context),
    }),
    text: formatter.formatCount(pour[`bagCount${weightLb}Lb`]),
  }));
  const depth = formatter.formatSectionLength(convertNmToInches(HALF_INCH_NM));
  const extraDepth = {
    label: t('working.concrete.extraDepth', { depth }),
    formula: t('working.concrete.extraDepthFormula', {
      area: formatter.formatArea(pour.areaSqFt).text,
      depth,
    }),
    text: formatter.formatVolume(pour.extraHalfInchYd).text,
  };
  return [
    trucks,
    ...(pour.isBagMixPractical ? bags : []),
    ...(pour.areaSqFt > 0 ? [extraDepth] : []),
  ];
}

export function explainPour(
  job: Job,
  order: Order,
  pour: PourOrder,
  context: WorkingContext,
): Working {
  const { t } = context;
  const elementSections = order.elements
    .filter((element) => pour.elementIds.includes(element.elementId))
    .map((element) => ({
      title: element.name,
      lines: listPourParts(element, pour).map((part) => describeVolumePart(part, context)),
    }));
  return {
    title:
      order.pours.length === 1 ? t('results.order.title') : getPourName(job, pour.pourNumber, t),
    unit: 'orderedVolume',
    total: pour.orderedYd,
    totalLabel: t('working.concrete.toOrder'),
    sections: [
      ...elementSections,
      {
        title: t('working.concrete.order'),
        lines: [
          describeWaste(pour.exactYd, pour.wastePct, context),
          describeRounding(pour, context),
        ],
      },
    ],
    relatedFigures: listPourFigures(job, pour, context),
  };
}

export function explainJobConcrete(
  job: Job,
  order: Order,
  { t, formatter }: WorkingContext,
): Working {
  const lines = order.pours.map((pour) => ({
    label: getPourName(job, pour.pourNumber, t),
    formula: t('working.concrete.pourFormula', {
      exact: formatter.formatVolume(pour.exactYd).text,
      percent: formatter.formatPercent(pour.wastePct),
    }),
    amount: pour.orderedYd,
  }));
  return {
    title: t('results.elements.total'),
    unit: 'orderedVolume',
    total: order.orderedYd,
    sections: [{ lines }],
  };
}

export function explainElementConcrete(
  order: Order,
  element: ElementOrder,
  context: WorkingContext,
): Working {
  const { t } = context;
  const pours = order.pours.filter((pour) => element.pourNumbers.includes(pour.pourNumber));
  const wasteLines = Array.from(
    groupBy(pours, (pour) => pour.wastePct),
    ([wastePct, equalWastePours]) => {
      const parts = equalWastePours.flatMap((pour) => listPourParts(element, pour));
      return describeWaste(
        sumBy(parts, (part) => part.exactYd),
        wastePct,
        context,
      );
    },
  );
  return {
    title: element.name,
    unit: 'orderedVolume',
    total: element.orderedYd,
    totalLabel: t('working.concrete.alone'),
    sections: [
      { lines: element.volumeParts.map((part) => describeVolumePart(part, context)) },
      {
        title: t('working.concrete.order'),
        lines: [...wasteLines, describeRounding(element, context)],
      },
    ],
  };
}

export function explainVolumeParts(
  title: string,
  parts: readonly VolumePart[],
  context: WorkingContext,
): Working {
  return {
    title,
    unit: 'volume',
    total: sumBy(parts, (part) => part.exactYd),
    totalLabel: context.t('working.concrete.exact'),
    sections: [{ lines: parts.map((part) => describeVolumePart(part, context)) }],
  };
}
