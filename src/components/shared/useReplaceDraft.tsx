import { type ReactElement, useState } from 'react';
import { useAppStore } from '../../state/hooks';
import { selectDraftJobWithContent } from '../../state/jobs/jobSelectors';
import { saveDraftJob } from '../../state/jobs/jobThunks';
import { selectIsPaid } from '../../state/session/sessionSelectors';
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
  const requirePaid = useRequirePaid();
  const [request, setRequest] = useState<{ draftName: string; replaceDraft: () => void } | null>(
    null,
  );

  function requestReplacement(replaceDraft: () => void): void {
    const state = store.getState();
    const draft = selectDraftJobWithContent(state);
    if (draft && !selectIsPaid(state)) setRequest({ draftName: draft.name, replaceDraft });
    else replaceDraft();
  }

  function handleKeep(): void {
    setRequest(null);
    requirePaid('savedJobs', () => {
      store.dispatch(saveDraftJob());
      request?.replaceDraft();
    });
  }

  function handleReplace(): void {
    setRequest(null);
    request?.replaceDraft();
  }

  const sheet = request && (
    <ReplaceDraftSheet
      draftName={request.draftName}
      onKeep={handleKeep}
      onReplace={handleReplace}
      onClose={() => setRequest(null)}
    />
  );
  return { requestReplacement, sheet };
}
