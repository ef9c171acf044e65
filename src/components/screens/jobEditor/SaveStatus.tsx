import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsDraftJob, selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import { saveDraftJob } from '../../../state/jobs/jobThunks';
import { selectHasWriteFailed } from '../../../state/persistence/persistenceSlice';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';

/** "Save job" for the draft, and a confirmation for a job that saves itself. */
export function SaveStatus({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requirePaid = useRequirePaid();
  const isPaid = useAppSelector(selectIsPaid);
  const isDraft = useAppSelector((state) => selectIsDraftJob(state, jobId));
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, jobId));
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);

  if (isDraft) {
    return (
      <Button
        variant="text"
        icon={isPaid ? undefined : Lock}
        label={t('jobEditor.saveJob')}
        onPress={() => requirePaid('savedJobs', () => dispatch(saveDraftJob()))}
      />
    );
  }
  return isEditable && !hasWriteFailed ? (
    <Badge tone="success" label={t('jobEditor.saved')} />
  ) : null;
}
