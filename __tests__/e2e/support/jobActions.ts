import type { Page } from '@playwright/test';
import storedStateV1 from '../../fixtures/storedStateV1.json';
import { pressKeys, tapButton } from './actions';
import { seedStorage } from './storage';

/** Adds a 30 × 20 ft × 4 in slab to the empty job that the job editor shows. */
async function addFirstSlab(page: Page): Promise<void> {
  await tapButton(page, 'Slab');
  await pressKeys(page, '3', '0', 'Next', '2', '0');
  await tapButton(page, 'Done');
}

/** From Jobs at first launch, ends in the job editor of a job with one 30 × 20 ft slab. */
export async function createSlabJob(page: Page): Promise<void> {
  await tapButton(page, 'New job');
  await addFirstSlab(page);
}

/** Restarts in the job editor of "Alder St. ranch": two slabs and an unfinished "Walkway". */
export async function openStoredJob(page: Page): Promise<void> {
  await seedStorage(page, storedStateV1);
  await tapButton(page, 'Back');
}

export async function chooseElementAction(
  page: Page,
  elementName: string,
  action: string,
): Promise<void> {
  await tapButton(page, `More for ${elementName}`);
  await tapButton(page, action);
}

/** Restarts in the job editor of a job with 100 elements, the most that it can hold. */
export async function openFullJob(page: Page): Promise<void> {
  const fields = JSON.parse(storedStateV1['persist:jobs']);
  const job = JSON.parse(fields.draft);
  const elements = Array.from({ length: 100 }, (_, index) => ({
    ...job.elements[1],
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `Pad ${index + 1}`,
  }));
  await seedStorage(page, {
    'persist:jobs': JSON.stringify({ ...fields, draft: JSON.stringify({ ...job, elements }) }),
    'persist:navigation': storedStateV1['persist:navigation'],
  });
}
