import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ForecastDay, Job } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { Card, Divider } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddOnBadges } from './AddOnBadges';
import { DayMarks } from './DayMarks';
import { DayRisk } from './DayRisk';
import { formatMetric, getLeadingMetric } from './describeDay';
import { HourlyChart } from './HourlyChart';

const FIGURES = [
  { field: 'tMinF', metric: 'tempF' },
  { field: 'tMaxF', metric: 'tempF' },
  { field: 'precipPct', metric: 'precipPct' },
  { field: 'windMph', metric: 'windMph' },
] as const;

function DayFigures({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row isWrapping gap={8} padding={14} justify="space-between">
      {FIGURES.map(({ field, metric }) => {
        const value = day[field];
        return (
          <Column key={field} accessible>
            <Text variant="label" color="textMuted">
              {t(`weather.figures.${field}`)}
            </Text>
            <Text variant="number">
              {value === null ? t('weather.noValue') : formatMetric(value, metric, formatter).text}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

interface TodayCardProps {
  job: Job;
  day: ForecastDay;
  isBest: boolean;
  /** Absent without the paid content; the day's figures then replace the chart. */
  onOpen?: () => void;
}

export function TodayCard({ job, day, isBest, onOpen }: TodayCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Card>
      <Column gap={10} padding={14}>
        <Column gap={2}>
          <Text variant="label" color="textMuted">
            {t('weather.today', { date: formatCalendarDate(day.date, i18n.language) })}
          </Text>
          <DayRisk day={day} />
        </Column>
        {onOpen && (
          <>
            <HourlyChart day={day} metric={getLeadingMetric(day)} />
            <AddOnBadges day={day} />
          </>
        )}
        <DayMarks job={job} date={day.date} isBest={isBest} />
      </Column>
      <Divider />
      {onOpen ? (
        <ListRow
          title={t('weather.openToday')}
          trailing={<Icon glyph={ChevronRight} color="textMuted" />}
          onPress={onOpen}
        />
      ) : (
        <DayFigures day={day} />
      )}
    </Card>
  );
}
