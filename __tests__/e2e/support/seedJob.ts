import type { Page } from '@playwright/test';
import type { RestorableRoute } from '../../../src/state/navigation/navigationState';
import { FORMAT_VERSION, getStorageKey } from '../../../src/state/persistence/storageFormat';
import type { Job } from '../../../src/utils/api/generated/types.gen';
import { seedStorage } from './storage';

/** redux-persist stores a JSON object whose values are JSON text. */
function serializeSlice(fields: object): string {
  const entries = Object.entries({ formatVersion: FORMAT_VERSION, ...fields });
  return JSON.stringify(
    Object.fromEntries(entries.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

/** Stores `job` as the draft, and restarts the open app on `routes`. */
export async function seedJob(page: Page, job: Job, routes: RestorableRoute[] = []): Promise<void> {
  await seedStorage(page, {
    [getStorageKey('jobs')]: serializeSlice({ draft: job, isDraftEdited: true }),
    [getStorageKey('navigation')]: serializeSlice({ routes }),
  });
}
