import { selectJob } from '../jobs/jobSelectors';
import type { RootState } from '../rootState';
import { isReadableJob, type ServerVersion } from './savedJobsState';
import { hasSameContent } from './serverVersions';

/** True if the server's version removes or changes what an element draft is based on. */
export function hasDraftConflict(state: RootState, { jobId, record }: ServerVersion): boolean {
  const localJob = selectJob(state, jobId);
  const drafts = state.editor.elementDrafts.filter((draft) => draft.jobId === jobId);
  if (!localJob || drafts.length === 0) return false;
  const serverJob = record?.job;
  if (!serverJob || !isReadableJob(serverJob)) return true;
  return drafts.some(
    (draft) =>
      !hasSameContent(
        localJob.elements.find(({ id }) => id === draft.id),
        serverJob.elements.find(({ id }) => id === draft.id),
      ),
  );
}
