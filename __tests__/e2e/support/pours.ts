import type { Page } from '@playwright/test';
import type { Job } from '../../../src/utils/api/generated/types.gen';
import { zJob } from '../../../src/utils/api/generated/zod.gen';
import takeoffCases from '../../fixtures/takeoffCases.json';
import { seedJob } from './seedJob';

const RANCH_JOB = zJob.parse(takeoffCases.find(({ job }) => job.name === 'Alder St. ranch')?.job);

/** Restarts on screen `name` of "Alder St. ranch": four elements, 27.00 yd³ in three pours. */
export async function seedRanch(
  page: Page,
  name: 'JobEditor' | 'Results',
  overrides: Partial<Job> = {},
): Promise<void> {
  await seedJob(page, { ...RANCH_JOB, ...overrides }, [{ name, params: { jobId: RANCH_JOB.id } }]);
}
