import type { Express } from 'express';
import { createDevApp } from '../../dev/createDevApp.js';
import { createTestDependencies, type TestDependencies } from './createTestDependencies.js';
import { createTestDatabase } from './testDatabase.js';

/** The dev app on a database of its own, with that app's dependencies. */
export async function createTestApp(
  environment: NodeJS.ProcessEnv = {},
): Promise<TestDependencies & { app: Express }> {
  const dependencies = createTestDependencies(await createTestDatabase(), environment);
  return { ...dependencies, app: createDevApp(dependencies) };
}
