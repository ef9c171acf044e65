import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, inject, it } from 'vitest';
import {
  cloneDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '../../support/postgresServer.js';
import { createJob } from './support/createJob.js';
import { listJobNames, signInJobsClient, type JobsClient } from './support/jobsClient.js';
import { startServerProcess, type ServerProcess } from './support/startServerProcess.js';

const job = createJob({ name: 'Garage' });
let servers: [ServerProcess, ServerProcess];

beforeAll(async () => {
  const databaseName = generateDatabaseName();
  await cloneDatabase(inject('templateDatabaseName'), databaseName);
  const environment = { DATABASE_URL: getDatabaseUrl(databaseName) };
  servers = await Promise.all([
    startServerProcess('dev/main.ts', environment),
    startServerProcess('dev/main.ts', environment),
  ]);
  return async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await dropDatabase(databaseName);
  };
});

/** Returns one client per process, for the same new user. */
async function createClients(): Promise<[JobsClient, JobsClient]> {
  const email = `${randomUUID()}@example.com`;
  return [
    await signInJobsClient(servers[0].url, email, 'trial'),
    await signInJobsClient(servers[1].url, email),
  ];
}

function repeatClients(clients: JobsClient[], repeatCount: number): JobsClient[] {
  return Array.from({ length: repeatCount }, () => clients).flat();
}

describe('two server processes on one database', () => {
  it('list on one what the other saved', async () => {
    const [first, second] = await createClients();
    await first.saveJob(job, 0);
    expect(listJobNames(await second.listJobs())).toEqual(['Garage']);
  });

  it('apply simultaneous repeats of a mutation once', async () => {
    const clients = await createClients();
    const mutationId = randomUUID();
    const responses = await Promise.all(
      repeatClients(clients, 4).map((client) => client.saveJob(job, 0, mutationId)),
    );
    expect(responses).toMatchObject(Array(8).fill({ status: 200, body: { revision: 1 } }));
    expect((await clients[0].listJobs()).cursor).toBe(1);
  });

  it('accept one of several simultaneous edits', async () => {
    const clients = await createClients();
    await clients[0].saveJob(job, 0);
    const responses = await Promise.all(
      repeatClients(clients, 2).map((client) => client.saveJob(job, 1)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('accept either an edit or a simultaneous deletion', async () => {
    const [first, second] = await createClients();
    await first.saveJob(job, 0);
    const responses = await Promise.all([first.saveJob(job, 1), second.deleteJob(job.id, 1)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('give a reader that follows the cursor during 40 saves each job once', async () => {
    const clients = await createClients();
    let isSaving = true;
    const saves = Promise.all(
      repeatClients(clients, 20).map((client) => client.saveJob(createJob(), 0)),
    ).finally(() => (isSaving = false));

    const jobIds: string[] = [];
    let cursor = 0;
    async function pullChanges(): Promise<void> {
      const changes = await clients[1].listJobs(cursor);
      jobIds.push(...changes.jobs.map((savedJob) => savedJob.job.id));
      cursor = changes.cursor;
    }
    while (isSaving) {
      await pullChanges();
    }
    await saves;
    await pullChanges();

    expect(jobIds).toHaveLength(40);
    expect(new Set(jobIds).size).toBe(40);
  });

  it('answer saves during an account deletion with 200 or 401', async () => {
    const [first, second] = await createClients();
    const [deletion, ...saves] = await Promise.all([
      second.agent.delete('/account'),
      ...repeatClients([first], 8).map((client) => client.saveJob(createJob(), 0)),
    ]);
    expect(deletion.status).toBe(204);
    expect(saves.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  });
});
