import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Job, JobElement, SlabParams } from '../../../src/utils/api/generated/types.gen';
import { createRectangleContour } from '../../../src/utils/geometry/shapes';
import { createJob } from '../../../src/utils/job/createJob';
import { DEFAULT_SLAB_PARAMS } from '../../../src/utils/job/defaults';
import { seedJob } from './seedJob';

const JOB_ID = '00000000-0000-4000-8000-000000000000';

/** Returns a 4 in rectangular slab, unless `overrides` says otherwise. */
export function createSlab(
  name: string,
  lengthFt: number,
  widthFt: number,
  overrides: Partial<SlabParams> = {},
): JobElement {
  const contour = createRectangleContour({ x: 0, y: 0 }, lengthFt, widthFt);
  const params: SlabParams = {
    ...DEFAULT_SLAB_PARAMS,
    ...contour,
    shape: 'rectangle',
    ...overrides,
  };
  return { id: randomUUID(), name, type: 'slab', pourNumber: 1, params };
}

/** Restarts the open app on the Results screen of a job with `overrides`. */
export async function seedResults(page: Page, overrides: Partial<Job>): Promise<void> {
  const job = createJob(JOB_ID, 'Alder St. ranch', overrides);
  await seedJob(page, job, [{ name: 'Results', params: { jobId: JOB_ID } }]);
}

/** Returns the innermost figure that a screen reader announces as "`label`: value". */
export function getFigure(page: Page, label: string): Locator {
  const name = `${label}:`;
  return page.getByRole('button', { name }).or(page.getByRole('group', { name })).last();
}
