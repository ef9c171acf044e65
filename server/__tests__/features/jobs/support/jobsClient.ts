import { randomUUID } from 'node:crypto';
import type { Express } from 'express';
import type { Agent, Response } from 'supertest';
import type { AccountState } from '../../../../dev/setAccountStateRoute.js';
import { jobChangesSchema, type JobChanges } from '../../../../src/features/jobs/schemas/sync.js';
import { signIn } from '../../../support/signIn.js';

export interface JobsClient {
  userId: string;
  token: string;
  /** For requests that the other methods cannot express. */
  agent: Agent;
  listJobs(cursor?: number): Promise<JobChanges>;
  saveJob(job: object, baseRevision: number, mutationId?: string): Promise<Response>;
  deleteJob(jobId: string, baseRevision: number, mutationId?: string): Promise<Response>;
}

/** `server` is an app or the URL of a running server. */
export async function signInJobsClient(
  server: Express | string,
  email: string,
  state?: AccountState,
): Promise<JobsClient> {
  const { account, token, client: agent } = await signIn(server, email, state);
  return {
    userId: account.id,
    token,
    agent,
    async listJobs(cursor) {
      const response = await agent.get('/jobs').query({ cursor }).expect(200);
      return jobChangesSchema.parse(response.body);
    },
    saveJob: async (job, baseRevision, mutationId = randomUUID()) =>
      agent.put('/jobs').send({ mutationId, baseRevision, job }),
    deleteJob: async (jobId, baseRevision, mutationId = randomUUID()) =>
      agent.delete(`/jobs/${jobId}`).query({ mutationId, baseRevision }),
  };
}

export function listJobNames(changes: JobChanges): string[] {
  return changes.jobs.map(({ job }) => job.name);
}
