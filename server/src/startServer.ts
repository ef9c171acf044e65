import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './database/migrateDatabase.js';
import { startHttpServer, type RunningServer } from './http/startHttpServer.js';

/** Migrates the database, then listens. `stop` drains the requests before it closes the pool. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, MIGRATIONS_DIRECTORY);
  const database = createDatabase(config.databaseUrl, logger);
  const httpServer = await startHttpServer(createApp({ database, logger }), config);
  return {
    port: httpServer.port,
    async stop() {
      await httpServer.stop();
      await database.$client.end();
    },
  };
}
