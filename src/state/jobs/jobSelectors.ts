import type { Job } from '../../utils/api/generated/types.gen';
import { createJob } from '../../utils/job/createJob';
import type { RootState } from '../rootState';

const DEFAULT_JOB = createJob('', '');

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

/** The waste and truck size of the last job, or the defaults before the first one. */
export function selectLastJobSettings(state: RootState): Pick<Job, 'wastePct' | 'truckCapacityYd'> {
  return state.jobs.draft ?? DEFAULT_JOB;
}
