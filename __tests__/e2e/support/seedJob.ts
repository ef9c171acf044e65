import { expect, type Page } from '@playwright/test';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createStore } from '../../../src/state/createStore';
import type { RestorableRoute } from '../../../src/state/navigation/navigationState';
import {
  FORMAT_VERSION,
  PERSISTED_SLICE_NAMES,
} from '../../../src/state/persistence/storageFormat';
import type { Job } from '../../../src/utils/api/generated/types.gen';
import { seedStorage } from './storage';

/** Stores `job` as the draft through the real store, and restarts the open app on `routes`. */
export async function seedJob(page: Page, job: Job, routes: RestorableRoute[] = []): Promise<void> {
  const records = new Map<string, string>();
  createStore(createMemoryStorage(records), {
    jobs: { formatVersion: FORMAT_VERSION, draft: job, isDraftEdited: true },
    navigation: { formatVersion: FORMAT_VERSION, routes },
  });
  await expect.poll(() => records.size).toBe(PERSISTED_SLICE_NAMES.length);
  await seedStorage(page, Object.fromEntries(records));
}
