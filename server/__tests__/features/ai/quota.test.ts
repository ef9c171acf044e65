import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deleteExpiredReads } from '../../../src/features/ai/readQueries.js';
import { aiReads } from '../../../src/features/ai/tables.js';
import { createTestApp } from '../../support/createTestApp.js';
import { signIn } from '../../support/signIn.js';
import { startServerProcess } from '../jobs/support/startServerProcess.js';
import {
  getReadCount,
  postText,
  REQUEST_ID,
  runDuringNextRead,
  setOutcome,
  setUpReadTest,
} from './support/readRequests.js';

describe('the monthly quota', () => {
  it('counts a successful read in the response and the account', async () => {
    const { client } = await setUpReadTest(12);

    const { body } = await postText(client).expect(200);

    expect(body).toMatchObject({ aiReadsUsed: 13, aiReadsResetAt: '2027-02-01T00:00:00.000Z' });
    expect(await getReadCount(client)).toBe(13);
  });

  it('admits exactly one of 20 simultaneous reads with 69 used', async () => {
    const { client } = await setUpReadTest(69);

    const responses = await Promise.all(Array.from({ length: 20 }, () => postText(client)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(429)]);
    expect(await getReadCount(client)).toBe(70);
  });

  it('reserves the last read while the provider call runs', async () => {
    const { client, providers } = await setUpReadTest(69);
    runDuringNextRead(providers, () => postText(client).expect(429));

    await postText(client).expect(200);
  });

  it('reports the reset time in the last millisecond of the UTC month', async () => {
    const { client, clock } = await setUpReadTest(70);
    clock.setNow('2027-01-31T23:59:59.999Z');

    expect(await postText(client)).toMatchObject({
      status: 429,
      body: { code: 'ai_limit_reached', details: { resetAt: '2027-02-01T00:00:00.000Z' } },
    });
  });

  it('resets at the start of the UTC month', async () => {
    const { client, clock } = await setUpReadTest(70);
    clock.setNow('2027-02-01T00:00:00.000Z');

    const { body } = await postText(client).expect(200);

    expect(body).toMatchObject({ aiReadsUsed: 1, aiReadsResetAt: '2027-03-01T00:00:00.000Z' });
  });

  it('counts a read that spans the month boundary in the new month', async () => {
    const { client, clock, providers } = await setUpReadTest(69);
    clock.setNow('2027-01-31T23:59:59Z');
    runDuringNextRead(providers, () => clock.setNow('2027-02-01T00:00:01Z'));

    expect((await postText(client)).body).toMatchObject({ aiReadsUsed: 1 });
  });
});

describe('a failed read', () => {
  it.each([
    ['failure', 502, 'ai_failed'],
    ['nothingUnderstood', 422, 'nothing_understood'],
  ])('is not counted: %s', async (outcome, status, code) => {
    const { client } = await setUpReadTest(69);
    await setOutcome(client, outcome);

    expect(await postText(client)).toMatchObject({ status, body: { code } });
    expect(await getReadCount(client)).toBe(69);
  });

  it('is not counted after a timeout', async () => {
    const { client, providers } = await setUpReadTest(69);
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    onTestFinished(() => timeoutSpy.mockRestore());
    runDuringNextRead(providers, () => Promise.reject(new Error('The request is aborted.')));

    expect(await postText(client)).toMatchObject({ status: 504, body: { code: 'ai_failed' } });
    expect(await getReadCount(client)).toBe(69);
  });

  it('releases its reservation for a retry with the same requestId', async () => {
    const { client } = await setUpReadTest(69);
    await setOutcome(client, 'failure');
    await postText(client, REQUEST_ID).expect(502);
    await setOutcome(client, 'slab');

    expect((await postText(client, REQUEST_ID)).body).toMatchObject({ aiReadsUsed: 70 });
  });

  it('is returned after the server process is killed', { timeout: 60_000 }, async () => {
    const { app, clock, config, database } = await createTestApp();
    const server = await startServerProcess('dev/main.ts', {
      DATABASE_URL: config.databaseUrl,
      OPENAI_API_KEY: '',
    });
    onTestFinished(() => server.stop());
    const { client: crashingClient } = await signIn(server.url);
    await crashingClient.post('/dev/account').send({ state: 'pro', aiReadsUsed: 69 }).expect(200);
    await setOutcome(crashingClient, 'slow');
    const interruptedRead = postText(crashingClient, REQUEST_ID).catch(() => undefined);
    await expect.poll(() => database.$count(aiReads), { timeout: 10_000 }).toBe(1);

    await server.stop('SIGKILL');
    await interruptedRead;

    clock.setNow(new Date(Date.now() + 30_000).toISOString());
    const { client } = await signIn(app);
    expect((await postText(client, REQUEST_ID)).body).toMatchObject({ aiReadsUsed: 70 });
  });

  it('is not counted if it ends after its reservation has expired', async () => {
    const { client, clock, providers } = await setUpReadTest(69);
    runDuringNextRead(providers, () => {
      clock.setNow('2027-01-10T12:00:30Z');
      return postText(client).expect(200);
    });

    await postText(client).expect(504);

    expect(await getReadCount(client)).toBe(70);
  });
});

describe('the failure limit', () => {
  async function setUpTenFailures(): ReturnType<typeof setUpReadTest> {
    const readTest = await setUpReadTest();
    await setOutcome(readTest.client, 'nothingUnderstood');
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      await postText(readTest.client, REQUEST_ID).expect(422);
    }
    await setOutcome(readTest.client, 'slab');
    return readTest;
  }

  it('rejects a read after 10 failures', async () => {
    const { client, clock } = await setUpTenFailures();
    clock.setNow('2027-01-10T12:05:00Z');

    expect(await postText(client)).toMatchObject({
      status: 429,
      body: { code: 'ai_failure_limit', details: { retryAfterSeconds: 600 } },
    });
  });

  it('ends after 15 minutes', async () => {
    const { client, clock } = await setUpTenFailures();
    clock.setNow('2027-01-10T12:15:00Z');

    await postText(client).expect(200);
  });
});

describe('a repeated requestId', () => {
  it('returns the stored result without counting, also at the limit', async () => {
    const { client } = await setUpReadTest(69);
    const firstResponse = await postText(client, REQUEST_ID).expect(200);
    await setOutcome(client, 'failure');

    expect((await postText(client, REQUEST_ID)).body).toEqual(firstResponse.body);
  });

  it('is compared without regard to case', async () => {
    const { client } = await setUpReadTest();
    await postText(client, REQUEST_ID.toUpperCase()).expect(200);

    await postText(client, REQUEST_ID.toUpperCase()).expect(200);

    expect(await getReadCount(client)).toBe(1);
  });

  it('gets 409 while the first request runs', async () => {
    const { client, providers } = await setUpReadTest();
    runDuringNextRead(providers, () => postText(client, REQUEST_ID).expect(409));

    await postText(client, REQUEST_ID).expect(200);
  });

  it('is a separate read for another user', async () => {
    const { app, client } = await setUpReadTest(12);
    await postText(client, REQUEST_ID, 'Private garage').expect(200);
    const lee = await signIn(app, 'lee@example.com', 'pro');

    const { body } = await postText(lee.client, REQUEST_ID, 'Patio');

    expect(body).toMatchObject({ transcript: 'Patio', aiReadsUsed: 1 });
  });
});

describe('a stored result', () => {
  it.each([
    ['2027-01-11T12:00:00Z', 1],
    ['2027-01-11T12:00:01Z', 0],
  ])('is retained for 24 hours: at %s the row count is %i', async (time, expectedRowCount) => {
    const readTest = await setUpReadTest();
    await postText(readTest.client).expect(200);
    readTest.clock.setNow(time);

    await deleteExpiredReads(readTest);

    expect(await readTest.database.$count(aiReads)).toBe(expectedRowCount);
  });

  it('is deleted with the account', async () => {
    const { client, database } = await setUpReadTest();
    await postText(client).expect(200);

    await client.delete('/account').expect(204);

    expect(await database.$count(aiReads)).toBe(0);
  });

  it('stays counted for the next account of the Google ID', async () => {
    const { app, client } = await setUpReadTest();
    await postText(client).expect(200);

    await client.delete('/account').expect(204);

    expect((await signIn(app)).account.aiReadsUsed).toBe(1);
  });

  it('is not created for an account that is deleted during the read', async () => {
    const { client, database, providers } = await setUpReadTest();
    runDuringNextRead(providers, () => client.delete('/account').expect(204));

    await postText(client).expect(401);

    expect(await database.$count(aiReads)).toBe(0);
  });
});
