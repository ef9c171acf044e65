import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import type { RootNavigation } from '../../navigation/routes';
import { useServices } from '../../shared/ServicesContext';
import { ROW_THUMBNAIL_SIZE, TakeoffRow } from '../../shared/TakeoffRow';
import { UnfinishedThumbnail } from '../../shared/UnfinishedThumbnail';
import { useFormatter } from '../../ui/FormatterContext';
import { ListRow } from '../../ui/ListRow';
import { describeSaveDate } from './describeSaveDate';
import type { JobListItem } from './jobListItems';
import { JobMarks } from './JobMarks';

/** Calculates its own yards, so the list pays only for the rows that it renders. */
export function JobRow({ item }: { item: JobListItem }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const { clock } = useServices();
  const job = item.syncStatus === 'needsUpdate' ? null : item.job;
  const order = useMemo(() => job && calculateOrder(job), [job]);
  const emptyThumbnail = <UnfinishedThumbnail size={ROW_THUMBNAIL_SIZE} />;

  if (!job || !order) {
    return (
      <ListRow
        title={item.job.name}
        subtitle={t('jobs.needsUpdateMessage')}
        leading={emptyThumbnail}
      >
        <JobMarks item={item} />
      </ListRow>
    );
  }

  const [firstElement] = job.elements;
  const date =
    item.syncStatus === 'draft'
      ? t('jobs.draft')
      : describeSaveDate(new Date(item.updatedAtMs), new Date(clock.getTimeMs()), i18n);
  const contents = firstElement
    ? t('jobs.elementCount', { count: job.elements.length })
    : t('jobs.noYards');
  const details = [job.customerName, job.placeLabel].filter(Boolean);

  return (
    <TakeoffRow
      title={job.name}
      subtitle={[date, ...(details.length > 0 ? details : [contents])].join(' · ')}
      thumbnail={
        firstElement ? (
          <ElementThumbnail element={firstElement} size={ROW_THUMBNAIL_SIZE} />
        ) : (
          emptyThumbnail
        )
      }
      volume={firstElement && formatter.formatOrderedVolume(order.orderedYd)}
      onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
    >
      <JobMarks item={item} />
    </TakeoffRow>
  );
}
