import { AsyncLocalStorage } from 'node:async_hooks';
import { once } from 'node:events';
import { z } from 'zod';
import type { DescriptionReader } from '../src/features/ai/descriptionReader.js';
import type { ReadResult } from '../src/features/ai/schemas.js';
import { FAKE_READS } from './fakeReads.js';

export const aiOutcomeSchema = z.enum([
  'slab',
  'allTypes',
  'incomplete',
  'nothingUnderstood',
  'failure',
  'slow',
]);

export type AiOutcome = z.infer<typeof aiOutcomeSchema>;

/** Holds the current request's outcome, because a DescriptionReader does not know its caller. */
export const aiOutcomeStorage = new AsyncLocalStorage<AiOutcome | undefined>();

async function loadFakeRead(signal: AbortSignal): Promise<ReadResult> {
  const outcome = aiOutcomeStorage.getStore() ?? 'slab';
  if (outcome === 'slow') {
    await once(signal, 'abort');
  }
  if (outcome === 'slow' || outcome === 'failure') {
    throw new Error(`The fake reader's outcome is "${outcome}".`);
  }
  return FAKE_READS[outcome];
}

/** Ignores the description. Returns one garage slab unless `POST /dev/ai` sets another outcome. */
export function createFakeDescriptionReader(): DescriptionReader {
  return {
    transcribeAudio: async (_audio, signal) => (await loadFakeRead(signal)).transcript,
    extractElements: async (_text, signal) => (await loadFakeRead(signal)).elements,
  };
}
