import type { BarGroup } from '../rebar/rebar';
import type { Figure, WorkingContext, WorkingLine } from './working';

interface BarCountWorking {
  /** They add up to the group's `barCount`. */
  lines: WorkingLine[];
  lengthFormula: string;
  note?: string;
}

/** The figure of a `group` whose bars all have one length. */
export function createBarCountFigure(
  group: BarGroup,
  { lines, lengthFormula, note }: BarCountWorking,
  { t, formatter }: WorkingContext,
): Figure {
  const length = formatter.formatCompactLength(group.maxLengthFt);
  return {
    detail: t('results.bars.each', { barSize: group.barSize, length }),
    working: {
      title: t(`working.bars.${group.role}`),
      unit: 'count',
      total: group.barCount,
      sections: [{ lines }],
      relatedFigures: [{ label: t('working.bars.eachBar'), formula: lengthFormula, text: length }],
      note,
    },
  };
}
