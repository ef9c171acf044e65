import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectJobRisk } from '../../../state/forecast/forecastSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectHasWriteFailed } from '../../../state/persistence/persistenceSlice';
import { RiskBadge } from '../../shared/RiskBadge';
import { useCurrentTimeMs } from '../../shared/useCurrentTimeMs';
import { UnfinishedBadges } from '../../shared/UnfinishedBadges';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { JobListItem } from './jobListItems';

export function JobMarks({ item }: { item: JobListItem }): ReactElement {
  const { t } = useTranslation();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const nowMs = useCurrentTimeMs();
  const rating = useAppSelector((state) =>
    item.syncStatus === 'needsUpdate' ? undefined : selectJobRisk(state, item.job, nowMs)?.rating,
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
      {rating && <RiskBadge rating={rating} />}
      <UnfinishedBadges jobId={item.job.id} />
      {renderSyncMark()}
    </Row>
  );
}
