import type { Job } from '../../utils/api/generated/types.gen';
import { zJobConflict, zName } from '../../utils/api/generated/zod.gen';
import { receivedJobChangesSchema } from '../../utils/api/receivedJobChanges';
import { createI18n } from '../../utils/i18n/createI18n';
import { copyJob } from '../jobs/copyJob';
import { selectUserJobs } from '../jobs/jobSelectors';
import type { AppThunk } from '../rootState';
import { hasDraftConflict } from './hasDraftConflict';
import { conflictResolved, mutationConfirmed } from './savedJobsSlice';
import { getCurrentJob, getLatestChange, type ServerVersion } from './savedJobsState';
import { hasSameContent, parseServerVersion } from './serverVersions';

const conflictSchema = zJobConflict.extend({
  savedJob: receivedJobChangesSchema.shape.jobs.element.nullable(),
});

/** Returns the server's version in the `details` of a 409, or null if they are invalid. */
export function parseConflict(jobId: string, details: unknown): ServerVersion | null {
  const conflict = conflictSchema.safeParse(details).data;
  if (!conflict) return null;
  return conflict.savedJob
    ? parseServerVersion(conflict.savedJob)
    : { jobId, revision: conflict.revision, record: null };
}

function createCopyName(name: string): string {
  const suffix = createI18n().t('sync.conflictCopySuffix');
  const characters = Array.from(name);
  // Drops whole code points, because half of a surrogate pair is not a valid name.
  while (characters.join('').length + suffix.length > (zName.maxLength ?? Infinity))
    characters.pop();
  return characters.join('') + suffix;
}

/** Takes the server's version of a job, and keeps a local version that differs as a named copy. */
export function resolveConflict(userId: string, server: ServerVersion): AppThunk {
  return (dispatch, getState, { services }) => {
    const { jobId, revision } = server;
    const userJobs = selectUserJobs(getState());
    const entry = userJobs.entries[jobId];
    if (!entry?.sent) return;
    const { mutationId, change: sentChange } = entry.sent;
    const serverJob = server.record?.job;
    if (serverJob && sentChange.type === 'save' && hasSameContent(sentChange.job, serverJob)) {
      dispatch(mutationConfirmed({ userId, jobId, revision }));
      return;
    }

    // The entry keeps its base revision, so the conflict repeats after Done and keeps both elements.
    if (serverJob && hasDraftConflict(getState(), server)) return;

    // The copy's ID is the mutationId, so a conflict that repeats after a crash makes no second copy.
    const change = getLatestChange(entry);
    let copy: Job | null = null;
    if (serverJob && change?.type === 'save' && !getCurrentJob(userJobs, mutationId)) {
      const name = createCopyName(change.job.name);
      copy = copyJob(change.job, { id: mutationId, name }, services.generateId);
    }
    dispatch(conflictResolved({ userId, server, copy }));
  };
}
