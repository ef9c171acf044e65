import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnfinishedDrafts } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { Job } from '../../../utils/api/generated/types.gen';
import { useOpenElement } from '../../shared/useOpenElement';
import { Banner } from '../../ui/Banner';

export function UnfinishedNotices({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const drafts = useAppSelector((state) => selectUnfinishedDrafts(state, job.id));
  const openElement = useOpenElement(job.id);

  return (
    <>
      {drafts.map(({ id, name }) => (
        <Banner
          key={id}
          tone="warning"
          message={
            job.elements.some((element) => element.id === id)
              ? t('results.unfinished.changesLeftOut', { name })
              : t('results.unfinished.leftOut', { name })
          }
          actions={[
            { label: t('results.unfinished.finish', { name }), onPress: () => openElement(id) },
          ]}
        />
      ))}
    </>
  );
}
