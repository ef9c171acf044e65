import { onTestFinished } from 'vitest';
import { createLogger } from '../../src/createLogger.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import type { Dependencies } from '../../src/dependencies.js';
import { reserveDatabaseUrl } from './testDatabase.js';

interface TestDependencies extends Dependencies {
  logLines: string[];
}

/** Without `databaseUrl`, every query fails. */
export function createTestDependencies(databaseUrl = reserveDatabaseUrl()): TestDependencies {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = createDatabase(databaseUrl, logger);
  onTestFinished(() => database.$client.end());
  return { database, logger, logLines };
}
