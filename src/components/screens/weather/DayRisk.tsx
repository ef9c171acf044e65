import Droplets from 'lucide-react-native/icons/droplets';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ForecastDay } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { RATING_TONES } from '../../shared/RiskBadge';
import { Banner } from '../../ui/Banner';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/tones';
import { describeReason } from './describeDay';

/** A day's rating with its reasons and advisories. */
export function DayRisk({ day }: { day: ForecastDay }): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const { content, icon } = TONES[RATING_TONES[day.rating]];

  return (
    <Column gap={8}>
      <Column gap={2}>
        <Row gap={8}>
          <Icon glyph={icon} color={content} size={28} />
          <Text role="heading" variant="heading" color={content}>
            {t(`weather.risks.${day.rating}`)}
          </Text>
        </Row>
        {day.reasons.length === 0 && <Text>{t('weather.noReasons')}</Text>}
        {day.reasons.map((reason) => (
          <Text key={reason.code}>{describeReason(reason, t, formatter)}</Text>
        ))}
      </Column>
      {day.advisories.map(({ code, value, date }) =>
        code === 'coldAhead' ? (
          <Banner
            key={code}
            tone="warning"
            icon={Snowflake}
            message={t('weather.advisories.coldAhead', {
              value: formatter.formatTemperature(value).text,
              date: formatCalendarDate(date, i18n.language),
            })}
          />
        ) : (
          <Banner
            key={code}
            tone="warning"
            icon={Droplets}
            message={t('weather.advisories.evaporation', {
              value: formatter.formatEvaporationRate(value).text,
            })}
          />
        ),
      )}
    </Column>
  );
}
