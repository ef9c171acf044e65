import { describe, expect, it } from 'vitest';
import { createJob, createLargeJob } from './support/createJob.js';
import { listJobNames, type JobsClient } from './support/jobsClient.js';
import { setUpJobsTest } from './support/setUpJobsTest.js';

/** Follows the cursor until hasMore is false, and returns the job names of each page. */
async function listPages(client: JobsClient): Promise<string[][]> {
  let changes = await client.listJobs();
  const pages = [listJobNames(changes)];
  while (changes.hasMore) {
    changes = await client.listJobs(changes.cursor);
    pages.push(listJobNames(changes));
  }
  return pages;
}

describe('GET /jobs', () => {
  it('is empty for a new account', async () => {
    const { client } = await setUpJobsTest();
    expect(await client.listJobs()).toEqual({ jobs: [], deletions: [], cursor: 0, hasMore: false });
  });

  it('returns only the changes after the cursor', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(createJob({ name: 'Garage' }), 0);
    const { cursor } = await client.listJobs();
    await client.saveJob(createJob({ name: 'Barn' }), 0);
    expect(listJobNames(await client.listJobs(cursor))).toEqual(['Barn']);
  });

  it('keeps the cursor when nothing has changed', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(createJob(), 0);
    expect(await client.listJobs(1)).toMatchObject({ jobs: [], cursor: 1, hasMore: false });
  });

  it('lists an edited job once, at the position of its latest change', async () => {
    const { client } = await setUpJobsTest();
    const job = createJob({ name: 'Garage' });
    await client.saveJob(job, 0);
    await client.saveJob(createJob({ name: 'Barn' }), 0);
    await client.saveJob(job, 1);
    expect(listJobNames(await client.listJobs())).toEqual(['Barn', 'Garage']);
  });

  it('lists a deletion by id and revision', async () => {
    const { client } = await setUpJobsTest();
    const job = createJob();
    await client.saveJob(job, 0);
    await client.deleteJob(job.id, 1);
    expect(await client.listJobs(1)).toEqual({
      jobs: [],
      deletions: [{ id: job.id, revision: 2 }],
      cursor: 2,
      hasMore: false,
    });
  });

  it.each([
    [100, [100]],
    [101, [100, 1]],
  ])('pages %i jobs as %j', async (jobCount, expectedPageLengths) => {
    const { client } = await setUpJobsTest();
    for (let index = 0; index < jobCount; index++) {
      await client.saveJob(createJob({ elements: [] }), 0);
    }
    expect((await listPages(client)).map((page) => page.length)).toEqual(expectedPageLengths);
  });

  it('ends a page before it exceeds 512 KiB', async () => {
    const { client } = await setUpJobsTest();
    for (const name of ['A', 'B', 'C']) {
      await client.saveJob(createLargeJob(name, 30), 0);
    }
    expect(await listPages(client)).toEqual([['A', 'B'], ['C']]);
  });

  it('gives a job above 512 KiB its own page', async () => {
    const { client } = await setUpJobsTest();
    await client.saveJob(createJob({ name: 'A' }), 0);
    await client.saveJob(createLargeJob('B', 100), 0);
    await client.saveJob(createJob({ name: 'C' }), 0);
    expect(await listPages(client)).toEqual([['A'], ['B'], ['C']]);
  });
});
