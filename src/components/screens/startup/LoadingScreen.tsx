import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../ui/Logo';
import { Screen, SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';

/** A skeleton of the Jobs screen. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('jobs.title')} leading={<Logo size={36} />} />
      <Column
        accessible
        role="progressbar"
        aria-label={t('startup.loading')}
        style={SCREEN_CONTENT_STYLE}
      >
        <Skeleton $height={250} />
        <Column gap={10} align="center" style={{ paddingVertical: 14 }}>
          <Skeleton $height={26} style={{ width: '75%' }} />
          <Skeleton $height={38} style={{ width: '85%' }} />
        </Column>
        {[0, 1].map((rowIndex) => (
          <Row key={rowIndex} gap={10}>
            <Skeleton $height={70} style={{ flex: 1 }} />
            <Skeleton $height={70} style={{ flex: 1 }} />
          </Row>
        ))}
      </Column>
    </Screen>
  );
}
