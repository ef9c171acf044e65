import { Client } from 'pg';

export const CONNECTION_TIMEOUT_MS = 5_000;

/** Runs `operation` on a dedicated connection, which closes afterwards. */
export async function withClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await operation(client);
  } finally {
    await client.end();
  }
}
