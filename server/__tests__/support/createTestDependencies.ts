import { onTestFinished } from 'vitest';
import { createFakeProviders } from '../../dev/createFakeProviders.js';
import { DEV_ENVIRONMENT } from '../../dev/devEnvironment.js';
import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/createLogger.js';
import { createDependencies, type Clock, type Dependencies } from '../../src/dependencies.js';
import { reserveDatabaseUrl } from './testDatabase.js';

interface TestClock extends Clock {
  setNow(isoTime: string): void;
}

export interface TestDependencies extends Dependencies {
  clock: TestClock;
  logLines: string[];
}

function createTestClock(): TestClock {
  let now = new Date('2027-01-10T12:00:00.000Z');
  return {
    getNow: () => now,
    setNow(isoTime) {
      now = new Date(isoTime);
    },
  };
}

/** Has fake providers and a clock stopped at 2027-01-10T12:00Z. Without `databaseUrl`, queries fail. */
export function createTestDependencies(
  databaseUrl = reserveDatabaseUrl(),
  environment: NodeJS.ProcessEnv = {},
): TestDependencies {
  const logLines: string[] = [];
  const clock = createTestClock();
  const dependencies = createDependencies({
    config: parseConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment }),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    providers: createFakeProviders(clock),
    clock,
  });
  onTestFinished(() => dependencies.database.$client.end());
  return { ...dependencies, clock, logLines };
}
