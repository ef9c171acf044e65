import type { Express } from 'express';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './database/migrateDatabase.js';
import type { Dependencies } from './dependencies.js';
import { startHttpServer, type RunningServer } from './http/startHttpServer.js';

/** Migrates the database, then listens. `stop` drains the requests before it closes the pool. */
export async function startServer(
  app: Express,
  { config, database }: Dependencies,
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, MIGRATIONS_DIRECTORY);
  const httpServer = await startHttpServer(app, config);
  return {
    port: httpServer.port,
    async stop() {
      await httpServer.stop();
      await database.$client.end();
    },
  };
}
