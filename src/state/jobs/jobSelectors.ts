import type { Job } from '../../utils/api/generated/types.gen';
import type { RootState } from '../rootState';

export function selectJob(state: RootState, jobId: string): Job | undefined {
  const { draft } = state.jobs;
  return draft?.id === jobId ? draft : undefined;
}

/** Returns the draft job unless it is untouched, in which case replacing it loses nothing. */
export function selectDraftJobWithContent(state: RootState): Job | undefined {
  const { draft, isDraftEdited } = state.jobs;
  if (!draft) return undefined;
  const hasElementDrafts = state.editor.elementDrafts.some(
    ({ jobId, isEdited }) => jobId === draft.id && isEdited,
  );
  return isDraftEdited || hasElementDrafts ? draft : undefined;
}
