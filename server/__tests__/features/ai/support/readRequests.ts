import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Agent, Test } from 'supertest';
import { vi } from 'vitest';
import { FAKE_READS } from '../../../../dev/fakeReads.js';
import { accountSchema } from '../../../../src/features/accounts/schemas.js';
import type { Providers } from '../../../../src/providers/providers.js';
import { createTestApp } from '../../../support/createTestApp.js';
import { signIn } from '../../../support/signIn.js';

export const REQUEST_ID = '00000000-0000-4000-8000-00000000000a';
export const SILENCE = readFileSync(new URL('../../../fixtures/silence.m4a', import.meta.url));

type ReadTest = Awaited<ReturnType<typeof createTestApp>> & { client: Agent };

/** A test app with a signed-in subscriber who has used `aiReadsUsed` reads. */
export async function setUpReadTest(aiReadsUsed = 0): Promise<ReadTest> {
  const testApp = await createTestApp();
  const { client } = await signIn(testApp.app);
  await client.post('/dev/account').send({ state: 'pro', aiReadsUsed }).expect(200);
  return { ...testApp, client };
}

export function postText(client: Agent, requestId: string = randomUUID(), text = 'Garage'): Test {
  return client.post('/ai/read').send({ requestId, text });
}

export function postAudio(client: Agent, audio: Buffer): Test {
  return client.post('/ai/read').field('requestId', REQUEST_ID).attach('audio', audio, 'job.m4a');
}

export async function setOutcome(client: Agent, outcome: string): Promise<void> {
  await client.post('/dev/ai').send({ outcome }).expect(204);
}

export async function getReadCount(client: Agent): Promise<number> {
  return accountSchema.parse((await client.get('/account')).body).aiReadsUsed;
}

/** Installs a reader whose next extraction succeeds only after `action` has finished. */
export function runDuringNextRead(providers: Providers, action: () => unknown): void {
  const { transcript, elements } = FAKE_READS.slab;
  providers.descriptionReader = {
    transcribeAudio: () => Promise.resolve(transcript),
    extractElements: vi
      .fn(() => Promise.resolve(elements))
      .mockImplementationOnce(async () => {
        await action();
        return elements;
      }),
  };
}
