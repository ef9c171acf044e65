import { FlashList } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { ForecastDay, Job } from '../../../utils/api/generated/types.gen';
import { WeatherCredit } from '../../shared/WeatherCredit';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { CardCell } from '../../ui/CardCell';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { formatShortDate } from './formatForecastTime';
import { findRange } from './hourlyBars';
import { LockedDays } from './LockedDays';
import { TodayCard } from './TodayCard';

interface ForecastListProps {
  job: Job;
  today: ForecastDay;
  laterDays: ForecastDay[];
  bestDate: string | null;
  hasAddOns: boolean;
  /** Rendered above today's card. */
  notice: ReactNode;
}

export function ForecastList({
  job,
  today,
  laterDays,
  bestDate,
  hasAddOns,
  notice,
}: ForecastListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isPaid = useAppSelector(selectIsPaid);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const openDay = [today, ...laterDays].find(({ date }) => date === openDate);
  const rangeF = findRange(laterDays.flatMap(({ tMinF, tMaxF }) => [tMinF, tMaxF]));

  const header = (
    <Column gap={10}>
      {notice}
      <TodayCard
        job={job}
        day={today}
        isBest={isPaid && today.date === bestDate}
        onOpen={hasAddOns ? () => setOpenDate(today.date) : undefined}
      />
      {!isPaid && <LockedDays todayDate={today.date} />}
      {laterDays.length > 0 && (
        <Row isWrapping gap={4} justify="space-between" style={{ marginTop: 4, marginBottom: 8 }}>
          <Text role="heading" variant="label" color="textMuted">
            {t('weather.nextDays', { count: laterDays.length })}
          </Text>
          {bestDate ? (
            <Badge
              tone="success"
              icon={Star}
              label={t('weather.bestDate', { date: formatShortDate(bestDate, i18n.language) })}
            />
          ) : (
            <Badge label={t('weather.noBestDay')} />
          )}
        </Row>
      )}
    </Column>
  );

  return (
    <>
      <FlashList
        data={laterDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <CardCell $isFirst={index === 0} $isLast={index === laterDays.length - 1}>
            <DayRow
              job={job}
              day={item}
              rangeF={rangeF}
              isBest={item.date === bestDate}
              onPress={() => setOpenDate(item.date)}
            />
          </CardCell>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Column style={{ paddingTop: 10 }}>
            <Banner message={t('weather.disclaimer')} />
            <WeatherCredit />
          </Column>
        }
        // Anchoring would put a new notice above the viewport, where it is not seen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottom }}
      />
      {openDay && hasAddOns && (
        <DaySheet job={job} day={openDay} onClose={() => setOpenDate(null)} />
      )}
    </>
  );
}
