import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { ForecastDay, Job } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { RiskBadge } from '../../shared/RiskBadge';
import { useFormatter } from '../../ui/FormatterContext';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useScaledWindowWidth, useTextScale } from '../../ui/useTextScale';
import { DayMarks } from './DayMarks';
import { describeDayPlan, listPourNamesOnDate } from './describeDay';
import { formatShortDate } from './formatForecastTime';
import { getFraction, type ValueRange } from './hourlyBars';

/** Below this scaled width, the temperatures take a line of their own. */
const COMPACT_WINDOW_WIDTH = 350;

const Track = styled.View`
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Span = styled.View`
  position: absolute;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors[theme.scheme === 'dark' ? 'canvasMuted' : 'canvas']};
`;

interface DayRowProps {
  job: Job;
  day: ForecastDay;
  /** The scale of the temperature bar, shared by all rows. */
  rangeF: ValueRange | null;
  isBest: boolean;
  onPress: () => void;
}

export function DayRow({ job, day, rangeF, isBest, onPress }: DayRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const textScale = useTextScale();
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const { date, tMinF, tMaxF, rating } = day;
  const formatDegrees = (valueF: number | null): string =>
    valueF === null ? t('weather.noValue') : `${formatter.formatTemperature(valueF).value}°`;
  const low = formatDegrees(tMinF);
  const high = formatDegrees(tMaxF);
  const plan = describeDayPlan(day, i18n, formatter);
  const label = [
    formatCalendarDate(date, i18n.language),
    t(`weather.risks.${rating}`),
    isBest && t('weather.bestDay'),
    t('weather.temperatureRange', { low, high }),
    plan,
    ...listPourNamesOnDate(job, date, t),
  ];

  const temperatures = (
    <Row gap={6} flex={isCompact ? undefined : 1}>
      <Text variant="caption" color="textMuted" align="right" style={{ minWidth: 26 * textScale }}>
        {low}
      </Text>
      <Track>
        {rangeF && tMinF !== null && tMaxF !== null && (
          <Span
            style={{
              left: `${getFraction(tMinF, rangeF) * 100}%`,
              right: `${(1 - getFraction(tMaxF, rangeF)) * 100}%`,
            }}
          />
        )}
      </Track>
      <Text variant="captionStrong" style={{ minWidth: 30 * textScale }}>
        {high}
      </Text>
    </Row>
  );

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={{ flex: 1, gap: 3, paddingHorizontal: 14, paddingVertical: 10 }}
    >
      <Row gap={2} justify="space-between">
        <Text variant="title" style={{ minWidth: 60 * textScale }}>
          {formatShortDate(date, i18n.language)}
        </Text>
        {!isCompact && temperatures}
        <Row justify="flex-end" style={{ minWidth: 98 * textScale }}>
          <RiskBadge rating={rating} />
        </Row>
      </Row>
      {isCompact && temperatures}
      <Text variant="caption" color="textMuted">
        {plan}
      </Text>
      <DayMarks job={job} date={date} isBest={isBest} />
    </Touchable>
  );
}
