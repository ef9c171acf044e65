import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useAppStore } from '../../state/hooks';
import { selectDraftJobWithContent } from '../../state/jobs/jobSelectors';
import { saveDraftJob } from '../../state/jobs/jobThunks';
import { selectIsPaid } from '../../state/session/sessionSelectors';
import type { Job } from '../../utils/api/generated/types.gen';
import type { RootNavigation } from '../navigation/routes';
import { ReplaceDraftSheet } from './ReplaceDraftSheet';
import { useRequirePaid } from './useRequirePaid';

interface DraftReplacement {
  /** Runs `replaceDraft`, first asking a free user whose draft has content. */
  requestReplacement: (replaceDraft: () => void) => void;
  /** The question while it is open. The caller renders it. */
  sheet: ReactElement | null;
}

export function useReplaceDraft(): DraftReplacement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const requirePaid = useRequirePaid();
  const [request, setRequest] = useState<{ draft: Job; replaceDraft: () => void } | null>(null);

  function requestReplacement(replaceDraft: () => void): void {
    const state = store.getState();
    const draft = selectDraftJobWithContent(state);
    if (draft && !selectIsPaid(state)) setRequest({ draft, replaceDraft });
    else replaceDraft();
  }

  function handleKeep(): void {
    setRequest(null);
    requirePaid('savedJobs', () => {
      store.dispatch(saveDraftJob());
      request?.replaceDraft();
    });
  }

  function openResults(jobId: string): void {
    setRequest(null);
    navigation.navigate('Results', { jobId });
  }

  function handleReplace(): void {
    setRequest(null);
    request?.replaceDraft();
  }

  const sheet = request && (
    <ReplaceDraftSheet
      draftName={request.draft.name}
      onKeep={handleKeep}
      onShare={request.draft.elements.length > 0 ? () => openResults(request.draft.id) : null}
      onReplace={handleReplace}
      onClose={() => setRequest(null)}
    />
  );
  return { requestReplacement, sheet };
}
