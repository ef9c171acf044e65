import { STICK_LENGTH_FT, sumOffcutsFt } from '../rebar/cutList';
import type { BarGroup, RebarTakeoff } from '../rebar/rebar';
import type { ElementTakeoff } from '../takeoff';
import { formatRate } from './formatWorking';
import type { RelatedFigure, Working, WorkingContext, WorkingLine } from './working';

export function describeLaps(
  count: number,
  lapIn: number,
  { t, formatter }: WorkingContext,
): string {
  return t('working.bars.lapCount', { count, lap: formatter.formatSectionLength(lapIn) });
}

function describeBarGroup(group: BarGroup, lapIn: number, context: WorkingContext): WorkingLine {
  const { t, formatter } = context;
  const shortest = formatter.formatCompactLength(group.minLengthFt);
  const longest = formatter.formatCompactLength(group.maxLengthFt);
  const count = group.barCount;
  const bars =
    shortest === longest
      ? t('working.bars.equal', { count, length: longest })
      : t('working.bars.mixed', { count, shortest, longest });
  return {
    label: t(`working.bars.${group.role}`),
    formula:
      group.lapCount > 0 ? `${bars} + ${describeLaps(group.lapCount, lapIn, context)}` : bars,
    amount: group.totalLengthFt,
  };
}

function listStickFigures(rebar: RebarTakeoff, context: WorkingContext): RelatedFigure[] {
  const { t, formatter } = context;
  const length = formatter.formatCompactLength(rebar.totalLengthFt);
  return [
    {
      label: t('working.bars.sticksByLength'),
      formula: t('working.bars.sticksByLengthFormula', {
        length,
        stickLength: formatter.formatCompactLength(STICK_LENGTH_FT),
      }),
      text: formatter.formatCount(rebar.stickCount),
    },
    {
      label: t('working.bars.sticksByCutList'),
      formula: t('working.bars.sticksByCutListFormula', {
        offcut: formatter.formatCompactLength(sumOffcutsFt(rebar.cuttingPatterns)),
      }),
      text: formatter.formatCount(rebar.cutListStickCount),
    },
    {
      label: t('working.bars.weight'),
      formula: `${length} × ${formatRate(rebar.unitWeightLbPerFt, 'weightPerLength', context)}`,
      text: formatter.formatWeight(rebar.weightLb).text,
    },
  ];
}

export function explainRebar(
  rebar: RebarTakeoff,
  elements: readonly ElementTakeoff[],
  context: WorkingContext,
): Working {
  const { barSize, lapIn } = rebar;
  const sections = elements.map(({ name, barGroups }) => ({
    title: name,
    lines: barGroups
      .filter((group) => group.barSize === barSize)
      .map((group) => describeBarGroup(group, lapIn, context)),
  }));
  return {
    title: context.t('cutList.barSize', { barSize }),
    unit: 'linearLength',
    total: rebar.totalLengthFt,
    sections: sections.filter((section) => section.lines.length > 0),
    relatedFigures: listStickFigures(rebar, context),
  };
}
