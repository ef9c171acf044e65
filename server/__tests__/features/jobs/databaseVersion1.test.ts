import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createDatabaseIfMissing } from '../../../dev/createDatabaseIfMissing.js';
import { createDevApp } from '../../../dev/createDevApp.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../../src/database/migrateDatabase.js';
import { withClient } from '../../../src/database/withClient.js';
import expectedChanges from '../../fixtures/databaseVersion1Jobs.json' with { type: 'json' };
import { createTestDependencies } from '../../support/createTestDependencies.js';
import { reserveDatabaseUrl } from '../../support/testDatabase.js';
import { createJob } from './support/createJob.js';
import { listJobNames, signInJobsClient, type JobsClient } from './support/jobsClient.js';

const DUMP_URL = new URL('../../fixtures/databaseVersion1.sql', import.meta.url);

/** Restores and migrates the dump, then signs in as its user, whose trial is running. */
async function openDump(): Promise<JobsClient> {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const dump = await readFile(DUMP_URL, 'utf8');
  await withClient(databaseUrl, (client) => client.query(dump));
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  return signInJobsClient(createDevApp(createTestDependencies(databaseUrl)), 'dana@example.com');
}

describe('a database at format version 1', () => {
  it('lists every job and deletion', async () => {
    const client = await openDump();
    expect(await client.listJobs()).toEqual(expectedChanges);
  });

  it('continues from its cursor', async () => {
    const client = await openDump();
    await client.saveJob(createJob({ name: 'Barn' }), 0);
    expect(listJobNames(await client.listJobs(5))).toEqual(['Barn']);
  });

  it('recognizes an applied mutation', async () => {
    const client = await openDump();
    const response = await client.saveJob(createJob(), 1, '00000000-0000-4000-9000-000000000003');
    expect(response.body).toEqual({ revision: 2 });
  });
});
