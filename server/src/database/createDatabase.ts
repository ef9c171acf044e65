import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from './withClient.js';

/** Below the app's 15 s request timeout, so that a stalled query ends in an error response. */
const QUERY_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, a connection that PostgreSQL closes while idle terminates the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection closed'));
  return drizzle({ client: pool });
}
