import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { pourChanged } from '../../../state/jobs/jobsSlice';
import type { ForecastDay, Job } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { getPourDetails, getPourName, listUsedPourNumbers } from '../../../utils/job/pours';
import { WeatherCredit } from '../../shared/WeatherCredit';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { AddOnBadges } from './AddOnBadges';
import { DayRisk } from './DayRisk';
import { getLeadingMetric, listPourNamesOnDate } from './describeDay';
import { HourlyChart } from './HourlyChart';
import { METRICS } from './hourlyBars';

/** The pour of a job without elements. */
const FIRST_POUR_NUMBER = 1;

interface DaySheetProps {
  job: Job;
  day: ForecastDay;
  onClose: () => void;
}

export function DaySheet({ job, day, onClose }: DaySheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [metric, setMetric] = useState(getLeadingMetric(day));
  const [isChoosingPour, setIsChoosingPour] = useState(false);
  const dateText = formatCalendarDate(day.date, i18n.language);
  const pourNumbers = listUsedPourNumbers(job);
  const scheduledNames = listPourNamesOnDate(job, day.date, t);
  const hasPourToSchedule = scheduledNames.length < Math.max(pourNumbers.length, 1);

  function schedulePour(pourNumber: number): void {
    dispatch(pourChanged({ jobId: job.id, pourNumber, changes: { date: day.date } }));
    setIsChoosingPour(false);
  }

  function handlePourThisDay(): void {
    if (pourNumbers.length > 1) setIsChoosingPour(true);
    else schedulePour(pourNumbers[0] ?? FIRST_POUR_NUMBER);
  }

  if (isChoosingPour) {
    return (
      <Sheet
        title={t('weather.whichPour', { date: dateText })}
        onClose={() => setIsChoosingPour(false)}
      >
        <ListCard>
          {pourNumbers.map((pourNumber) => {
            const { date } = getPourDetails(job.pours, pourNumber);
            return (
              <ListRow
                key={pourNumber}
                title={getPourName(job, pourNumber, t)}
                subtitle={date ? formatCalendarDate(date, i18n.language) : t('weather.noPourDate')}
                trailing={<Icon glyph={ChevronRight} color="textMuted" />}
                onPress={() => schedulePour(pourNumber)}
              />
            );
          })}
        </ListCard>
      </Sheet>
    );
  }

  return (
    <Sheet title={dateText} onClose={onClose}>
      <DayRisk day={day} />
      <SegmentedControl
        label={t('weather.chart.title')}
        options={METRICS.map((value) => ({ value, label: t(`weather.metrics.${value}.tab`) }))}
        value={metric}
        onChange={setMetric}
      />
      <Card style={{ padding: 14, gap: 12 }}>
        <HourlyChart day={day} metric={metric} />
        <AddOnBadges day={day} />
      </Card>
      {scheduledNames.length > 0 && (
        <Banner
          tone="success"
          message={t('weather.scheduled', { names: scheduledNames.join(', ') })}
        />
      )}
      {hasPourToSchedule ? (
        <Button
          variant="primary"
          icon={CalendarCheck}
          label={t('weather.pourThisDay')}
          onPress={handlePourThisDay}
        />
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
      <WeatherCredit />
    </Sheet>
  );
}
