import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectHasWriteFailed } from '../../../state/persistence/persistenceSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { ROW_THUMBNAIL_SIZE, TakeoffRow } from '../../shared/TakeoffRow';
import { UnfinishedBadges } from '../../shared/UnfinishedBadges';
import { UnfinishedThumbnail } from '../../shared/UnfinishedThumbnail';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/FormatterContext';
import { Row } from '../../ui/Stack';

export function JobRow({ job, onPress }: { job: Job; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const order = useMemo(() => calculateOrder(job), [job]);
  const [firstElement] = job.elements;
  const contents = firstElement
    ? t('jobs.elementCount', { count: job.elements.length })
    : t('jobs.noYards');

  return (
    <TakeoffRow
      title={job.name}
      subtitle={[job.customerName || t('jobs.draft'), contents].join(' · ')}
      thumbnail={
        firstElement ? (
          <ElementThumbnail element={firstElement} size={ROW_THUMBNAIL_SIZE} />
        ) : (
          <UnfinishedThumbnail size={ROW_THUMBNAIL_SIZE} />
        )
      }
      volume={firstElement && formatter.formatOrderedVolume(order.orderedYd)}
      onPress={onPress}
    >
      <Row isWrapping gap={4} style={{ marginTop: 3, maxWidth: '100%' }}>
        <UnfinishedBadges jobId={job.id} />
        {!hasWriteFailed && <Badge icon={Smartphone} label={t('jobs.savedOnPhone')} />}
      </Row>
    </TakeoffRow>
  );
}
