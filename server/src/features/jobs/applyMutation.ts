import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/createDatabase.js';
import { ApiError } from '../../http/apiError.js';
import { users } from '../accounts/tables.js';
import { createAccountDeletedError } from '../sessions/authenticationErrors.js';
import { findSavedJob } from './readJobs.js';
import type { Job } from './schemas/job.js';
import type { JobConflict } from './schemas/sync.js';
import { appliedMutations, jobElements, jobs } from './tables.js';

interface Mutation {
  userId: string;
  mutationId: string;
  jobId: string;
  baseRevision: number;
  /** Null deletes the job. */
  job: Job | null;
  receivedAt: Date;
}

/**
 * Returns the user's cursor. The lock serializes the user's mutations across processes, so they
 * commit in cursor order and a reader never passes a change that has yet to commit.
 */
async function lockJobCursor(transaction: Transaction, userId: string): Promise<number> {
  const [user] = await transaction
    .select({ jobCursor: users.jobCursor })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    // The account was deleted after the request was authenticated.
    throw createAccountDeletedError();
  }
  return user.jobCursor;
}

async function findAppliedRevision(
  transaction: Transaction,
  { userId, mutationId }: Mutation,
): Promise<number | undefined> {
  const [row] = await transaction
    .select({ revision: appliedMutations.revision })
    .from(appliedMutations)
    .where(and(eq(appliedMutations.userId, userId), eq(appliedMutations.id, mutationId)));
  return row?.revision;
}

async function assertBaseRevision(
  transaction: Transaction,
  { userId, jobId, baseRevision, job }: Mutation,
): Promise<void> {
  const [row] = await transaction
    .select({ revision: jobs.revision })
    .from(jobs)
    .where(and(eq(jobs.userId, userId), eq(jobs.id, jobId)));
  if (!row && job === null) {
    throw new ApiError(404, { code: 'not_found', message: `No job has the id ${jobId}.` });
  }
  const revision = row?.revision ?? 0;
  if (revision !== baseRevision) {
    const savedJob = await findSavedJob(transaction, userId, jobId);
    throw new ApiError(409, {
      code: 'revision_conflict',
      message: `baseRevision is ${baseRevision}, but the job is at revision ${revision}.`,
      details: { revision, savedJob } satisfies JobConflict,
    });
  }
}

function createContentColumns({
  job,
  receivedAt,
}: Mutation): Pick<typeof jobs.$inferSelect, 'details' | 'byteCount' | 'deletedAt'> {
  if (job === null) {
    return { details: null, byteCount: 0, deletedAt: receivedAt };
  }
  const { id, elements, ...details } = job;
  return { details, byteCount: Buffer.byteLength(JSON.stringify(job)), deletedAt: null };
}

async function replaceElements(
  transaction: Transaction,
  { userId, jobId, job }: Mutation,
): Promise<void> {
  await transaction
    .delete(jobElements)
    .where(and(eq(jobElements.userId, userId), eq(jobElements.jobId, jobId)));
  if (job !== null && job.elements.length > 0) {
    await transaction
      .insert(jobElements)
      .values(job.elements.map((element, sortOrder) => ({ ...element, userId, jobId, sortOrder })));
  }
}

/** Saves or deletes a job, once per `mutationId`, and returns the revision that this produced. */
export function applyMutation(database: Database, mutation: Mutation): Promise<number> {
  const { userId, mutationId, jobId, baseRevision, receivedAt } = mutation;
  return database.transaction(async (transaction) => {
    const jobCursor = await lockJobCursor(transaction, userId);
    const appliedRevision = await findAppliedRevision(transaction, mutation);
    if (appliedRevision !== undefined) {
      return appliedRevision;
    }
    await assertBaseRevision(transaction, mutation);

    const revision = baseRevision + 1;
    const changeCursor = jobCursor + 1;
    const columns = {
      ...createContentColumns(mutation),
      revision,
      changeCursor,
      updatedAt: receivedAt,
    };
    await transaction
      .insert(jobs)
      .values({ ...columns, userId, id: jobId, createdAt: receivedAt })
      .onConflictDoUpdate({ target: [jobs.userId, jobs.id], set: columns });
    await replaceElements(transaction, mutation);
    await transaction.update(users).set({ jobCursor: changeCursor }).where(eq(users.id, userId));
    await transaction.insert(appliedMutations).values({ userId, id: mutationId, revision });
    return revision;
  });
}
