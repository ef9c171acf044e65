import { escapeIdentifier } from 'pg';
import { withClient } from '../src/database/withClient.js';
import { getMaintenanceUrl } from './databaseUrl.js';

/** Arbitrary, but unique among the advisory locks of the maintenance database. */
const CREATION_LOCK_ID = 1;

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withClient(getMaintenanceUrl(databaseUrl), async (client) => {
    await client.query('SELECT pg_advisory_lock($1)', [CREATION_LOCK_ID]);
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
}
