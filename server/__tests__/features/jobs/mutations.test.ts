import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { jobElements, jobs } from '../../../src/features/jobs/tables.js';
import { createJob } from './support/createJob.js';
import { listJobNames } from './support/jobsClient.js';
import { setUpJobsTest } from './support/setUpJobsTest.js';

const job = createJob({ name: 'Garage' });
const renamedJob = { ...job, name: 'Barn' };

describe('PUT /jobs', () => {
  it('creates a job at revision 1', async () => {
    const { client } = await setUpJobsTest();
    expect(await client.saveJob(job, 0)).toMatchObject({ status: 200, body: { revision: 1 } });
    expect((await client.listJobs()).jobs).toMatchObject([{ job, revision: 1 }]);
  });

  it.each([
    ['no elements', createJob({ elements: [] })],
    ['elements out of id order', createJob({ elements: job.elements.toReversed() })],
    ['quotes, backslashes and emoji', createJob({ notes: 'O’Neil "4\\" 🚚\n' })],
    ['a fraction of 17 digits', createJob({ lat: 0.30000000000000004 })],
  ])('stores a job with %s unchanged', async (_description, sentJob) => {
    const { client } = await setUpJobsTest();
    await client.saveJob(sentJob, 0);
    expect((await client.listJobs()).jobs[0]?.job).toEqual(sentJob);
  });

  it('replaces the elements of the previous revision', async () => {
    const { client } = await setUpJobsTest();
    const editedJob = { ...job, elements: job.elements.slice(2) };
    await client.saveJob(job, 0);
    await client.saveJob(editedJob, 1);
    expect((await client.listJobs()).jobs).toMatchObject([{ job: editedJob, revision: 2 }]);
  });

  it('accepts a duplicated job that keeps the element ids', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    expect((await client.saveJob({ ...job, id: randomUUID() }, 0)).status).toBe(200);
  });

  it('advances updatedAt and keeps createdAt', async () => {
    const { client, clock } = await setUpJobsTest();
    clock.setNow('2027-01-10T13:00:00.000Z');
    await client.saveJob(job, 0);
    clock.setNow('2027-01-10T14:30:00.000Z');
    await client.saveJob(renamedJob, 1);
    expect((await client.listJobs()).jobs).toMatchObject([
      { createdAt: '2027-01-10T13:00:00.000Z', updatedAt: '2027-01-10T14:30:00.000Z' },
    ]);
  });

  it.each([0, 2])('answers baseRevision %i with the job at revision 1', async (baseRevision) => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    expect(await client.saveJob(renamedJob, baseRevision)).toMatchObject({
      status: 409,
      body: { code: 'revision_conflict', details: { revision: 1, savedJob: { job, revision: 1 } } },
    });
  });

  it('changes nothing on a conflict', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    const changesBefore = await client.listJobs();
    await client.saveJob(renamedJob, 0);
    expect(await client.listJobs()).toEqual(changesBefore);
  });

  it('answers an edit of a deleted job with a null savedJob', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.deleteJob(job.id, 1);
    expect(await client.saveJob(renamedJob, 1)).toMatchObject({
      status: 409,
      body: { details: { revision: 2, savedJob: null } },
    });
  });

  it('answers an edit of an unknown job with revision 0', async () => {
    const { client } = await setUpJobsTest();
    expect(await client.saveJob(job, 3)).toMatchObject({
      status: 409,
      body: { details: { revision: 0, savedJob: null } },
    });
  });

  it("revives a deleted job from its tombstone's revision", async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.deleteJob(job.id, 1);
    await client.saveJob(job, 2);
    expect(await client.listJobs()).toMatchObject({ jobs: [{ job, revision: 3 }], deletions: [] });
  });
});

describe('DELETE /jobs/{id}', () => {
  it('returns the next revision', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    expect(await client.deleteJob(job.id, 1)).toMatchObject({ status: 200, body: { revision: 2 } });
  });

  it('keeps no content of the job', async () => {
    const { client, database } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.deleteJob(job.id, 1);
    expect(await database.select().from(jobs)).toMatchObject([{ details: null, byteCount: 0 }]);
    expect(await database.$count(jobElements)).toBe(0);
  });

  it('answers a stale baseRevision with the edited job', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.saveJob(renamedJob, 1);
    expect(await client.deleteJob(job.id, 1)).toMatchObject({
      status: 409,
      body: { details: { revision: 2, savedJob: { job: renamedJob } } },
    });
  });

  it('answers 404 for an unknown job', async () => {
    const { client } = await setUpJobsTest();
    expect((await client.deleteJob(job.id, 1)).status).toBe(404);
  });
});

describe('a repeated mutationId', () => {
  const mutationId = randomUUID();

  it('returns its first revision and keeps a later edit', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0, mutationId);
    await client.saveJob(renamedJob, 1);
    expect((await client.saveJob(job, 0, mutationId)).body).toEqual({ revision: 1 });
    expect(listJobNames(await client.listJobs())).toEqual(['Barn']);
  });

  it('does not revive a job that was deleted since', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0, mutationId);
    await client.deleteJob(job.id, 1);
    await client.saveJob(job, 0, mutationId);
    expect((await client.listJobs()).jobs).toEqual([]);
  });

  it('does not delete a job that was revived since', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.deleteJob(job.id, 1, mutationId);
    await client.saveJob(job, 2);
    expect((await client.deleteJob(job.id, 1, mutationId)).body).toEqual({ revision: 2 });
    expect(listJobNames(await client.listJobs())).toEqual(['Garage']);
  });

  it('applies if its first request was a conflict', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(job, 0);
    await client.saveJob(renamedJob, 0, mutationId);
    expect((await client.saveJob(renamedJob, 1, mutationId)).body).toEqual({ revision: 2 });
  });
});
