import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/createDatabaseIfMissing.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { withClient } from '../../src/database/withClient.js';
import { reserveDatabaseUrl } from '../support/testDatabase.js';

const migrationsDirectory = fileURLToPath(new URL('../fixtures/migrations', import.meta.url));

it('applies a migration once when four processes migrate concurrently', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(databaseUrl, migrationsDirectory)),
  );

  const { rows } = await withClient(databaseUrl, (client) => client.query('SELECT * FROM items'));
  expect(rows).toEqual([{ name: 'Patio' }]);
});
