import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../utils/i18n/calendarDate';
import type { RootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';
import { formatShortDate } from './formatForecastTime';

const PREVIEW_DAY_OFFSETS = [1, 2, 3];

export function LockedDays({ todayDate }: { todayDate: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const textScale = useTextScale();
  return (
    <ListCard>
      {PREVIEW_DAY_OFFSETS.map((dayOffset) => (
        <Row
          key={dayOffset}
          aria-hidden
          gap={14}
          style={{ paddingHorizontal: 14, paddingVertical: 10 }}
        >
          <Text variant="title" color="textMuted" style={{ minWidth: 60 * textScale }}>
            {formatShortDate(addDays(todayDate, dayOffset), i18n.language)}
          </Text>
          <Skeleton $height={6} style={{ flex: 1 }} />
          <Icon glyph={Lock} color="textMuted" size={18} />
        </Row>
      ))}
      <Column gap={12} padding={14}>
        <Column gap={2}>
          <Text variant="number">{t('weather.locked.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t('paywall.features.forecast.description')}
          </Text>
        </Column>
        <Button
          variant="primary"
          icon={Lock}
          label={t('weather.locked.action')}
          onPress={() => navigation.navigate('Paywall', { feature: 'forecast' })}
        />
      </Column>
    </ListCard>
  );
}
