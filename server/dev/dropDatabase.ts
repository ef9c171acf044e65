import { escapeIdentifier } from 'pg';
import { withClient } from '../src/database/withClient.js';

/**
 * Ends the role's own connections to `databaseName`, then drops it. `WITH (FORCE)` fails for a role
 * without pg_signal_backend while an autovacuum worker is connected; a plain DROP stops the worker.
 */
export async function dropDatabase(maintenanceUrl: string, databaseName: string): Promise<void> {
  await withClient(maintenanceUrl, async (client) => {
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [databaseName],
    );
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
  });
}
