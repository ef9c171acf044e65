import type { TestProject } from 'vitest/node';
import { describeDatabaseFailure } from '../../dev/databaseUrl.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrateDatabase.js';
import {
  cloneDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  MAINTENANCE_URL,
} from './postgresServer.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

const templateDatabaseName = generateDatabaseName();

export async function setup(project: TestProject): Promise<void> {
  try {
    await cloneDatabase('template0', templateDatabaseName);
  } catch (cause) {
    throw new Error(describeDatabaseFailure(MAINTENANCE_URL, cause), { cause });
  }
  await migrateDatabase(getDatabaseUrl(templateDatabaseName), MIGRATIONS_DIRECTORY);
  project.provide('templateDatabaseName', templateDatabaseName);
}

export async function teardown(): Promise<void> {
  await dropDatabase(templateDatabaseName);
}
