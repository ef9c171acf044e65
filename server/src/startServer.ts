import type { Express } from 'express';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './database/migrateDatabase.js';
import type { Dependencies } from './dependencies.js';
import { deleteExpiredReads } from './features/ai/readQueries.js';
import { getTownIndex } from './features/places/townIndex.js';
import { startHttpServer, type RunningServer } from './http/startHttpServer.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Migrates the database, then listens. `stop` drains the requests before it closes the pool. */
export async function startServer(
  app: Express,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, database, logger } = dependencies;
  await migrateDatabase(config.databaseUrl, MIGRATIONS_DIRECTORY);
  // Built before listening, so that the first place search does not block other requests.
  getTownIndex();
  const httpServer = await startHttpServer(app, config);
  const cleanupTimer = setInterval(() => {
    deleteExpiredReads(dependencies).catch((error: unknown) => {
      logger.error({ err: error }, 'Deleting expired AI reads failed');
    });
  }, CLEANUP_INTERVAL_MS);
  return {
    port: httpServer.port,
    async stop() {
      clearInterval(cleanupTimer);
      await httpServer.stop();
      await database.$client.end();
    },
  };
}
