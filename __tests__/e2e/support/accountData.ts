import type { Page } from '@playwright/test';
import { signIn } from './account';
import { tapButton } from './actions';
import { createSlabJob } from './jobActions';
import { expect, getApiUrl } from './test';

export const EMPTY_STATE_TITLE = 'No jobs yet – start a takeoff';

export async function requestJobs(page: Page, token: string) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await page.request.get(`${getApiUrl()}/jobs`, { headers });
  return response.json();
}

export function readStoredText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Ends on Jobs, with one job that the server has confirmed. */
export async function signInAndSaveJob(page: Page) {
  const session = await signIn(page, { state: 'trial' });
  await createSlabJob(page);
  await tapButton(page, 'Back');
  await expect
    .poll(() => requestJobs(page, session.token))
    .toMatchObject({ jobs: [{ job: { elements: [{ type: 'slab' }] } }] });
  return session;
}
