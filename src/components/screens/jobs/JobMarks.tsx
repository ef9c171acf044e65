import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectJobRisk } from '../../../state/forecast/forecastSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectHasWriteFailed } from '../../../state/persistence/persistenceSlice';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { RiskBadge } from '../../shared/RiskBadge';
import { useCurrentTimeMs } from '../../shared/useCurrentTimeMs';
import { UnfinishedBadges } from '../../shared/UnfinishedBadges';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { JobListItem } from './jobListItems';

export function JobMarks({ item }: { item: JobListItem }): ReactElement {
  const { t, i18n } = useTranslation();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const nowMs = useCurrentTimeMs();
  const risk = useAppSelector(
    (state) => (item.syncStatus === 'needsUpdate' ? null : selectJobRisk(state, item.job, nowMs)),
    shallowEqual,
  );

  function renderSyncMark(): ReactElement | null {
    switch (item.syncStatus) {
      case 'synced':
        return null;
      case 'draft':
      case 'pending':
      case 'needsSubscription':
        if (hasWriteFailed) return null;
        return (
          <Badge
            icon={item.syncStatus === 'draft' ? Smartphone : CloudOff}
            label={t('jobs.savedOnPhone')}
          />
        );
      case 'failed':
        return (
          <>
            <Badge tone="error" label={t('jobs.failed')} />
            <Text variant="caption" color="riskHigh">
              {item.failureReason}
            </Text>
          </>
        );
      case 'needsUpdate':
        return <Badge tone="warning" label={t('jobs.needsUpdate')} />;
    }
  }

  return (
    <Row isWrapping gap={4} style={{ marginTop: 3, maxWidth: '100%' }}>
      {risk && (
        <Row gap={6}>
          <RiskBadge rating={risk.rating} />
          <Text variant="caption" color="textMuted">
            {risk.isPourDate
              ? formatCalendarDate(risk.date, i18n.language)
              : t('weather.ratedToday')}
          </Text>
        </Row>
      )}
      <UnfinishedBadges jobId={item.job.id} />
      {renderSyncMark()}
    </Row>
  );
}
