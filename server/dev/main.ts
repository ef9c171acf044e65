import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/createLogger.js';
import { startServer } from '../src/startServer.js';
import { waitForShutdownSignal } from '../src/waitForShutdownSignal.js';
import { createDatabaseIfMissing } from './createDatabaseIfMissing.js';
import { DEFAULT_DATABASE_URL, describeDatabaseFailure } from './databaseUrl.js';

const config = parseConfig({
  DATABASE_URL: DEFAULT_DATABASE_URL,
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  ...process.env,
});

try {
  await createDatabaseIfMissing(config.databaseUrl);
} catch (error) {
  console.error(describeDatabaseFailure(config.databaseUrl, error));
  process.exit(1);
}

const server = await startServer(config, createLogger(config.logLevel));
console.log(`API server: http://${config.host}:${server.port}`);

await waitForShutdownSignal();
await server.stop();
