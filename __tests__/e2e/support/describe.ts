import type { Page } from '@playwright/test';
import axios from 'axios';
import type { MicrophoneResult } from '../../../dev/fakes/createAudioRecorderFake';
import { type AiOutcome, postAiOutcome, postAiReadsUsed } from '../../../dev/fakes/setAiState';
import { MICROPHONE_RESULT_KEY } from '../../../dev/preview/storageKeys';
import { readToken, setDevValue } from './account';
import { getApiUrl } from './test';

function createApiHttp() {
  return axios.create({ baseURL: getApiUrl(), proxy: false });
}

async function requirePageToken(page: Page) {
  const token = await readToken(page);
  if (token === null) throw new Error('page has no session token. Call signIn first.');
  return token;
}

/** Sets the result of the signed-in account's next reads. */
export async function setAiOutcome(page: Page, outcome: AiOutcome): Promise<void> {
  await postAiOutcome(createApiHttp(), await requirePageToken(page), outcome);
}

/** Also sets the signed-in account's subscription to `pro`. An open app learns both on reload. */
export async function setAiReadsUsed(page: Page, aiReadsUsed: number): Promise<void> {
  await postAiReadsUsed(createApiHttp(), await requirePageToken(page), aiReadsUsed);
}

export async function setMicrophoneResult(page: Page, result: MicrophoneResult): Promise<void> {
  await setDevValue(page, MICROPHONE_RESULT_KEY, result);
}
