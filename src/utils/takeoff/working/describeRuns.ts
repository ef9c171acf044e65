import { groupBy } from '../groupBy';
import type { WorkingContext, WorkingLine } from './working';

/** One line for each length of `runs`, longest first. `describeRun` gives the amount of one run. */
export function describeRuns<Run extends { lengthFt: number }>(
  runs: readonly Run[],
  describeRun: (run: Run) => Omit<WorkingLine, 'label'>,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  const sortedRuns = [...runs].sort((first, second) => second.lengthFt - first.lengthFt);
  return Array.from(
    groupBy(sortedRuns, (run) => run.lengthFt),
    ([lengthFt, equalRuns]) => {
      const { formula, amount } = describeRun(equalRuns[0]);
      const count = equalRuns.length;
      const label = t('working.runs.label', {
        count,
        length: formatter.formatCompactLength(lengthFt),
      });
      return { label, formula, amount: count * amount };
    },
  );
}
