import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { withClient } from '../../src/database/withClient.js';
import { createTestDependencies } from '../support/createTestDependencies.js';
import { createTestDatabase } from '../support/testDatabase.js';

it('reconnects after PostgreSQL closes an idle connection', async () => {
  const databaseUrl = await createTestDatabase();
  const { database } = createTestDependencies(databaseUrl);
  const backend = await database.execute<{ pid: number }>(sql`SELECT pg_backend_pid() AS pid`);
  const pendingRemoval = new Promise((resolve) => database.$client.once('remove', resolve));
  await withClient(databaseUrl, (client) =>
    client.query('SELECT pg_terminate_backend($1)', [backend.rows[0]?.pid]),
  );
  await pendingRemoval;

  const result = await database.execute(sql`SELECT 1 AS value`);

  expect(result.rows).toEqual([{ value: 1 }]);
});
