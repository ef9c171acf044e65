import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectElementDraft } from '../../../state/editor/editorSelectors';
import { useAppStore } from '../../../state/hooks';
import { selectIsDraftJob, selectIsJobEditable, selectJob } from '../../../state/jobs/jobSelectors';
import type { RootState } from '../../../state/rootState';
import { selectUserId } from '../../../state/session/sessionSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { RootNavigation } from '../../navigation/routes';

/** The job of the topmost screen that shows one. */
function selectOpenJob(state: RootState): Job | undefined {
  const route = state.navigation.routes.at(-1);
  if (!route) return undefined;
  const jobId =
    route.name === 'ElementEditor'
      ? selectElementDraft(state, route.params.elementId)?.jobId
      : route.params.jobId;
  return jobId === undefined ? undefined : selectJob(state, jobId);
}

interface DeletionNotice {
  deletedJobName: string | null;
  clearDeletedJobName: () => void;
}

/**
 * Returns to Jobs when the open job disappears, and leaves an element's editor, keeping its draft,
 * when the job becomes read-only. Jobs calls it because that screen is under every other one.
 */
export function useLeaveUnavailableJob(): DeletionNotice {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const [deletedJobName, setDeletedJobName] = useState<string | null>(null);

  useEffect(() => {
    let lastState = store.getState();
    return store.subscribe(() => {
      const previousState = lastState;
      const state = store.getState();
      lastState = state;
      const job = selectOpenJob(previousState);
      if (!job) return;

      if (!selectJob(state, job.id)) {
        const isSameUser = selectUserId(state) === selectUserId(previousState);
        if (isSameUser && !selectIsDraftJob(previousState, job.id)) setDeletedJobName(job.name);
        navigation.popTo('Tabs', { screen: 'Jobs' });
        return;
      }
      const isEditingElement = state.navigation.routes.at(-1)?.name === 'ElementEditor';
      const hasBecomeReadOnly =
        selectIsJobEditable(previousState, job.id) && !selectIsJobEditable(state, job.id);
      if (isEditingElement && hasBecomeReadOnly) navigation.popTo('JobEditor', { jobId: job.id });
    });
  }, [navigation, store]);

  return { deletedJobName, clearDeletedJobName: () => setDeletedJobName(null) };
}
