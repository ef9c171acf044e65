import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import request from 'supertest';
import { applyMutation } from '../../../src/features/jobs/applyMutation.js';
import { appliedMutations, jobElements, jobs } from '../../../src/features/jobs/tables.js';
import { createJob } from './support/createJob.js';
import { listJobNames, signInJobsClient } from './support/jobsClient.js';
import { setUpJobsTest } from './support/setUpJobsTest.js';

const job = createJob({ name: 'Garage' });

describe('a request without a token', () => {
  it.each([
    ['get', '/jobs'],
    ['put', '/jobs'],
    ['delete', `/jobs/${job.id}`],
  ] as const)('gets 401 from %s', async (method, path) => {
    const { app } = await setUpJobsTest();
    expect((await request(app)[method](path)).status).toBe(401);
  });
});

describe('another user', () => {
  const mutationId = randomUUID();

  async function setUpTwoUsers() {
    const { client: owner, app } = await setUpJobsTest();
    await owner.saveJob(job, 0, mutationId);
    return { owner, otherUser: await signInJobsClient(app, 'other@example.com', 'trial') };
  }

  it('lists neither the jobs nor the deletions', async () => {
    const { owner, otherUser } = await setUpTwoUsers();
    await owner.saveJob(createJob(), 0);
    await owner.deleteJob(job.id, 1);
    expect(await otherUser.listJobs()).toMatchObject({ jobs: [], deletions: [], cursor: 0 });
  });

  it('gets 404 for a deletion', async () => {
    const { otherUser } = await setUpTwoUsers();
    expect((await otherUser.deleteJob(job.id, 1)).status).toBe(404);
  });

  it('does not receive the job in a conflict', async () => {
    const { otherUser } = await setUpTwoUsers();
    expect((await otherUser.saveJob(job, 5)).body).toHaveProperty('details', {
      revision: 0,
      savedJob: null,
    });
  });

  it('saves a separate job under the same job id and mutationId', async () => {
    const { otherUser } = await setUpTwoUsers();
    const otherJob = { ...job, name: 'Barn', elements: [] };
    await otherUser.saveJob(otherJob, 0, mutationId);
    expect((await otherUser.listJobs()).jobs).toMatchObject([{ job: otherJob }]);
  });

  it('leaves the job unchanged by saving and deleting the same id', async () => {
    const { owner, otherUser } = await setUpTwoUsers();
    await otherUser.saveJob({ ...job, name: 'Barn' }, 0);
    await otherUser.deleteJob(job.id, 1);
    expect(await owner.listJobs()).toMatchObject({ jobs: [{ job, revision: 1 }], cursor: 1 });
  });
});

describe('after the trial expires', () => {
  async function setUpExpiredUser() {
    const { client, clock } = await setUpJobsTest();
    await client.saveJob(job, 0);
    clock.setNow('2027-02-01T00:00:00.000Z');
    return client;
  }

  it('lists the jobs', async () => {
    const client = await setUpExpiredUser();
    expect(listJobNames(await client.listJobs())).toEqual(['Garage']);
  });

  it('deletes a job', async () => {
    const client = await setUpExpiredUser();
    expect((await client.deleteJob(job.id, 1)).status).toBe(200);
  });

  it('rejects a save', async () => {
    const client = await setUpExpiredUser();
    expect(await client.saveJob(job, 1)).toMatchObject({
      status: 403,
      body: { code: 'subscription_required' },
    });
  });
});

describe('after the account is deleted', () => {
  async function setUpDeletedUser() {
    const context = await setUpJobsTest();
    await context.client.saveJob(job, 0);
    await context.client.agent.delete('/account').expect(204);
    return context;
  }

  it('keeps no job, element or mutation', async () => {
    const { database } = await setUpDeletedUser();
    const tables = [jobs, jobElements, appliedMutations];
    expect(await Promise.all(tables.map((table) => database.$count(table)))).toEqual([0, 0, 0]);
  });

  it('rejects a late save', async () => {
    const { client } = await setUpDeletedUser();
    expect(await client.saveJob(job, 1)).toMatchObject({
      status: 401,
      body: { code: 'account_deleted' },
    });
  });

  it('rejects a save that was authenticated before the deletion', async () => {
    const {
      database,
      client: { userId },
    } = await setUpDeletedUser();
    const mutation = { userId, mutationId: randomUUID(), jobId: job.id, baseRevision: 0, job };
    await expect(
      applyMutation(database, { ...mutation, receivedAt: new Date(0) }),
    ).rejects.toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });

  it('lists no jobs at the next sign-in', async () => {
    const { app } = await setUpDeletedUser();
    const client = await signInJobsClient(app, 'owner@example.com');
    expect((await client.listJobs()).jobs).toEqual([]);
  });
});
