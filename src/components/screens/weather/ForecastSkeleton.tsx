import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../ui/Card';
import { ScreenContent } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';

const ROW_KEYS = [1, 2, 3, 4, 5];

export function ForecastSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContent hasBottomInset>
      <Column accessible role="progressbar" aria-label={t('weather.loading')} gap={10}>
        <Card style={{ padding: 14, gap: 12 }}>
          <Skeleton $height={12} style={{ width: '35%' }} />
          <Skeleton $height={32} style={{ width: '65%' }} />
          <Skeleton $height={14} style={{ width: '80%' }} />
          <Skeleton $height={96} />
        </Card>
        <ListCard>
          {ROW_KEYS.map((key) => (
            <Row key={key} gap={20} style={{ height: 62, paddingHorizontal: 14 }}>
              <Skeleton $height={16} style={{ width: 56 }} />
              <Skeleton $height={6} style={{ flex: 1 }} />
              <Skeleton $height={22} style={{ width: 72 }} />
            </Row>
          ))}
        </ListCard>
      </Column>
    </ScreenContent>
  );
}
