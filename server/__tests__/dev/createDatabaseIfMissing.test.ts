import { expect, it } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/createDatabaseIfMissing.js';
import { withClient } from '../../src/database/withClient.js';
import { reserveDatabaseUrl } from '../support/testDatabase.js';

it('creates the database once when two processes start concurrently', async () => {
  const databaseUrl = reserveDatabaseUrl();

  await Promise.all([createDatabaseIfMissing(databaseUrl), createDatabaseIfMissing(databaseUrl)]);

  const { rowCount } = await withClient(databaseUrl, (client) => client.query('SELECT 1'));
  expect(rowCount).toBe(1);
});
