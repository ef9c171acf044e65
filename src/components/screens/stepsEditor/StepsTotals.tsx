import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../utils/api/generated/types.gen';
import { measureFlight } from '../../../utils/drawing/steps/flightProfile';
import { sumBy } from '../../../utils/takeoff/arithmetic';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** The rise and run of all flights together, to check against the site. */
export function StepsTotals({ flights }: { flights: readonly Flight[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPlanLength } = useFormatter();
  const extents = flights.map(measureFlight);
  const totals = [
    { title: t('stepsEditor.totalRise'), totalFt: sumBy(extents, ({ riseFt }) => riseFt) },
    { title: t('stepsEditor.totalRun'), totalFt: sumBy(extents, ({ lengthFt }) => lengthFt) },
  ];
  return (
    <ListCard>
      {totals.map(({ title, totalFt }) => (
        <ListRow
          key={title}
          title={title}
          trailing={
            <Text variant="bodyStrong">
              {Number.isNaN(totalFt) ? '–' : formatPlanLength(totalFt)}
            </Text>
          }
        />
      ))}
    </ListCard>
  );
}
