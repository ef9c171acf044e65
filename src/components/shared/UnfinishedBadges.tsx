import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectUnfinishedCounts } from '../../state/editor/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

/** Says what the job's totals omit: whole new elements, or only the edits to counted ones. */
export function UnfinishedBadges({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { newCount, editedCount } = useAppSelector(
    (state) => selectUnfinishedCounts(state, jobId),
    shallowEqual,
  );
  if (newCount + editedCount === 0) return null;

  return (
    <Row isWrapping gap={4} style={{ maxWidth: '100%' }}>
      {newCount > 0 && <Badge tone="warning" label={t('jobEditor.leftOut', { count: newCount })} />}
      {editedCount > 0 && (
        <Badge tone="warning" label={t('jobEditor.countedBeforeEdit', { count: editedCount })} />
      )}
    </Row>
  );
}
