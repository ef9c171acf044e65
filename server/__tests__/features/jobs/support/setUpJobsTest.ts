import { createTestApp } from '../../../support/createTestApp.js';
import { signInJobsClient } from './jobsClient.js';

/** Returns an app on its own database, and a client for owner@example.com in a trial. */
export async function setUpJobsTest() {
  const testApp = await createTestApp();
  return { ...testApp, client: await signInJobsClient(testApp.app, 'owner@example.com', 'trial') };
}
