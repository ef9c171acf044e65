import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { copyJobToDraft } from '../../state/jobs/jobThunks';
import type { RootNavigation } from '../navigation/routes';
import { useReplaceDraft } from './useReplaceDraft';

interface DraftCopier {
  /** Copies a saved job to the draft and opens the copy. */
  copyToDraft: (jobId: string) => void;
  /** The question about the current draft while it is open. The caller renders it. */
  sheet: ReactElement | null;
}

export function useCopyToDraft(): DraftCopier {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const { requestReplacement, sheet } = useReplaceDraft();

  function copyToDraft(jobId: string): void {
    requestReplacement(() => {
      const draftJobId = dispatch(copyJobToDraft(jobId));
      if (draftJobId) navigation.push('JobEditor', { jobId: draftJobId });
    });
  }

  return { copyToDraft, sheet };
}
