import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createJob } from './support/createJob.js';
import { setUpJobsTest } from './support/setUpJobsTest.js';

const job = createJob();
const [slab] = job.elements;
const mutationId = randomUUID();

function describeRejection(path: (string | number)[]): object {
  return { status: 400, body: { code: 'invalid_request', details: { issues: [{ path }] } } };
}

describe('PUT /jobs', () => {
  it.each([
    ['mutationId', undefined],
    ['mutationId', 'first'],
    ['baseRevision', -1],
    ['baseRevision', 0.5],
    ['baseRevision', '0'],
    ['job', null],
  ])('names %s when it is %j', async (field, value) => {
    const { client } = await setUpJobsTest();
    const body = { mutationId, baseRevision: 0, job, [field]: value };
    expect(await client.agent.put('/jobs').send(body)).toMatchObject(
      describeRejection(['body', field]),
    );
  });

  it.each([
    ['a NUL character', { name: 'Gar\0age' }, ['name']],
    ['an unpaired surrogate', { notes: '\ud83d' }, ['notes']],
    ['text above its limit', { notes: 'x'.repeat(2001) }, ['notes']],
    ['a number out of range', { wastePct: 31 }, ['wastePct']],
    ['a newer format version', { formatVersion: 2 }, ['formatVersion']],
    ['a NUL in an element', { elements: [{ ...slab, name: '\0' }] }, ['elements', 0, 'name']],
    [
      'an element size out of range',
      { elements: [{ ...slab, params: { ...slab?.params, thicknessIn: 0 } }] },
      ['elements', 0, 'params', 'thicknessIn'],
    ],
    ['a duplicate element id', { elements: [slab, slab] }, ['elements', 1, 'id']],
    [
      'element ids that differ only in case',
      { elements: [job.id, job.id.toUpperCase()].map((id) => ({ ...slab, id })) },
      ['elements', 1, 'id'],
    ],
  ])('names the field with %s', async (_description, changes, path) => {
    const { client } = await setUpJobsTest();
    expect(await client.saveJob({ ...job, ...changes }, 0)).toMatchObject(
      describeRejection(['body', 'job', ...path]),
    );
  });

  it('rejects truncated JSON', async () => {
    const { client } = await setUpJobsTest();
    expect(await client.agent.put('/jobs').type('json').send('{"job":')).toMatchObject({
      status: 400,
      body: { code: 'malformed_json' },
    });
  });

  it('rejects a body above 2 MiB', async () => {
    const { client } = await setUpJobsTest();
    expect(await client.saveJob({ ...job, notes: 'x'.repeat(2 ** 21) }, 0)).toMatchObject({
      status: 413,
      body: { code: 'body_too_large' },
    });
  });

  it("answers a baseRevision above the column's range with a conflict", async () => {
    const { client } = await setUpJobsTest();
    expect((await client.saveJob(job, Number.MAX_SAFE_INTEGER)).status).toBe(409);
  });
});

describe('GET /jobs', () => {
  it.each(['', '-1', '1.5', 'latest', '%00', '9'.repeat(20), '1&cursor=2'])(
    'names cursor when it is "%s"',
    async (cursor) => {
      const { client } = await setUpJobsTest();
      expect(await client.agent.get(`/jobs?cursor=${cursor}`)).toMatchObject(
        describeRejection(['query', 'cursor']),
      );
    },
  );

  it('accepts the largest cursor', async () => {
    const { client } = await setUpJobsTest();
    expect((await client.listJobs(Number.MAX_SAFE_INTEGER)).jobs).toEqual([]);
  });
});

describe('DELETE /jobs/{id}', () => {
  it.each([
    ['params', 'id', `/jobs/%00?mutationId=${mutationId}&baseRevision=1`],
    ['query', 'mutationId', `/jobs/${job.id}?baseRevision=1`],
    ['query', 'baseRevision', `/jobs/${job.id}?mutationId=${mutationId}`],
  ])('names an invalid %s.%s', async (part, field, url) => {
    const { client } = await setUpJobsTest();
    expect(await client.agent.delete(url)).toMatchObject(describeRejection([part, field]));
  });
});
