import type { Job } from '../../../src/utils/api/generated/types.gen';
import type { FakeUser } from './fakeBackend';
import { createErrorReply, type FakeReply } from './fakeReply';

const PAGE_SIZE = 100;

interface JobMutation {
  id: string;
  mutationId: string;
  baseRevision: number;
  /** Null deletes the job. */
  job: Job | null;
}

export function listJobChanges(user: FakeUser, cursor: number): FakeReply {
  const changes = [...user.jobRecords]
    .map(([id, record]) => ({ id, ...record }))
    .filter((change) => change.cursor > cursor)
    .sort((first, second) => first.cursor - second.cursor);
  const page = changes.slice(0, PAGE_SIZE);
  const data = {
    jobs: page.flatMap(({ savedJob }) => savedJob ?? []),
    deletions: page.flatMap(({ id, revision, savedJob }) => (savedJob ? [] : { id, revision })),
    cursor: page[page.length - 1]?.cursor ?? cursor,
    hasMore: changes.length > PAGE_SIZE,
  };
  return { status: 200, data };
}

export function applyJobMutation(user: FakeUser, mutation: JobMutation, timeMs: number): FakeReply {
  const { id, mutationId, baseRevision, job } = mutation;
  const appliedRevision = user.revisionsByMutationId.get(mutationId);
  if (appliedRevision !== undefined) return { status: 200, data: { revision: appliedRevision } };

  const current = user.jobRecords.get(id) ?? { revision: 0, savedJob: null };
  if (current.revision !== baseRevision) {
    const details = { revision: current.revision, savedJob: current.savedJob };
    return createErrorReply(409, 'revision_conflict', details);
  }
  const revision = current.revision + 1;
  const updatedAt = new Date(timeMs).toISOString();
  const createdAt = current.savedJob?.createdAt ?? updatedAt;
  user.jobCursor += 1;
  user.jobRecords.set(id, {
    revision,
    cursor: user.jobCursor,
    savedJob: job && { job, revision, createdAt, updatedAt },
  });
  user.revisionsByMutationId.set(mutationId, revision);
  return { status: 200, data: { revision } };
}
