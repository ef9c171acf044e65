import { inject, onTestFinished } from 'vitest';
import {
  cloneDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from './postgresServer.js';

/** Returns the URL of a migrated database that is dropped after the current test. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = generateDatabaseName();
  await cloneDatabase(inject('templateDatabaseName'), databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}

/** Returns the URL of a database that does not exist. If the test creates it, it is dropped. */
export function reserveDatabaseUrl(): string {
  const databaseName = generateDatabaseName();
  onTestFinished(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}
