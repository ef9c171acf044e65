import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import { createDevIdToken } from '../../../dev/fakes/createGoogleSignInFake';
import type { AccountState } from '../../../dev/fakes/setAccountState';
import type { Job, JobChanges } from '../../../src/utils/api/generated/types.gen';
import { createJob } from '../../../src/utils/job/createJob';
import {
  createFoundation,
  createPiers,
  createPolygonSlab,
  createRectangleSlab,
  createSteps,
} from '../../fixtures/elements';
import { createUniqueEmail, setSubscription, signIn } from './account';
import { tapButton } from './actions';
import { getApiUrl } from './test';

/** Oldest first. "Driveway" is a 30 × 20 ft slab: 8.00 yd³. */
export function createSampleJobs(): Job[] {
  return [
    {
      name: 'Driveway',
      customerName: 'Pat O’Brien',
      notes: 'Gate code 4417',
      elements: [createRectangleSlab(30, 20)],
    },
    { name: 'Deck piers, lot 14', elements: [createPiers()] },
    { name: 'Front steps', customerName: 'Kuna Library', elements: [createSteps()] },
    {
      name: 'Lakeview patio',
      customerName: 'Dana Ruiz',
      elements: [createPolygonSlab('0,0 20,0 20,10 12,10 12,16 0,16')],
    },
    { name: 'Alder St. ranch', customerName: 'Hale Homes', elements: [createFoundation()] },
  ].map((fields) => createJob(randomUUID(), fields.name, fields));
}

/** An HTTP client with its own session, which simulates another phone of `email`. */
export async function createUserHttp(email: string): Promise<AxiosInstance> {
  const http = axios.create({ baseURL: getApiUrl(), proxy: false });
  const { data } = await http.post('/auth/google', { idToken: createDevIdToken(email) });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return http;
}

export async function listServerJobs(email: string): Promise<JobChanges['jobs']> {
  const http = await createUserHttp(email);
  return (await http.get<JobChanges>('/jobs')).data.jobs;
}

export async function listServerJobNames(email: string): Promise<string[]> {
  return (await listServerJobs(email)).map(({ job }) => job.name);
}

/** Creates a subscriber who has saved `jobs`, and returns the email address. */
export async function createAccountWithJobs(jobs = createSampleJobs()): Promise<string> {
  const email = createUniqueEmail();
  await setSubscription(email, 'pro');
  const http = await createUserHttp(email);
  for (const job of jobs) {
    await http.put('/jobs', { mutationId: randomUUID(), baseRevision: 0, job });
  }
  return email;
}

/** Ends on Jobs with the sample jobs listed, and returns the account's email address. */
export async function signInWithJobs(page: Page, state: AccountState = 'pro'): Promise<string> {
  const email = await createAccountWithJobs();
  await signIn(page, { email, state });
  await getJobRow(page, 'Driveway').waitFor();
  return email;
}

export function getJobRow(page: Page, jobName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${jobName}, `) });
}

export async function chooseJobAction(page: Page, jobName: string, action: string): Promise<void> {
  await tapButton(page, `More for ${jobName}`);
  await tapButton(page, action);
}

export async function searchJobs(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(query);
}

/** Answers each `method` request to /jobs with `status` and `json`, without reaching the server. */
export async function stubJobsReply(
  page: Page,
  method: string,
  status: number,
  json: object,
): Promise<void> {
  await page.route(`${getApiUrl()}/jobs*`, (route) =>
    route.request().method() === method ? route.fulfill({ status, json }) : route.fallback(),
  );
}
