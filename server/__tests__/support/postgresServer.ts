import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import {
  DEFAULT_DATABASE_URL,
  getMaintenanceUrl,
  replaceDatabaseName,
} from '../../dev/databaseUrl.js';
import { dropDatabase as dropServerDatabase } from '../../dev/dropDatabase.js';
import { withClient } from '../../src/database/withClient.js';

/** Tests take the host and role from DATABASE_URL, and never open the database that it names. */
export const MAINTENANCE_URL = getMaintenanceUrl(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);

/** The random suffix lets several test runs share one PostgreSQL server. */
export function generateDatabaseName(): string {
  return `quarteryard_test_${randomBytes(8).toString('hex')}`;
}

export function getDatabaseUrl(databaseName: string): string {
  return replaceDatabaseName(MAINTENANCE_URL, databaseName);
}

export async function cloneDatabase(templateName: string, databaseName: string): Promise<void> {
  await withClient(MAINTENANCE_URL, (client) =>
    client.query(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)}`,
    ),
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await dropServerDatabase(MAINTENANCE_URL, databaseName);
}
