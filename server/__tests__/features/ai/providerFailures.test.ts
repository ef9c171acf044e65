import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOpenAiReader } from '../../../src/providers/createOpenAiReader.js';
import spokenElements from '../../fixtures/spokenElements.json' with { type: 'json' };
import {
  createOutputBody,
  RATE_LIMIT_BODY,
  REFUSAL_BODY,
  startOpenAiServer,
  TRUNCATED_BODY,
} from '../../support/startOpenAiServer.js';
import type { Responder } from '../../support/startProviderServer.js';
import {
  getReadCount,
  postAudio,
  postText,
  setUpReadTest,
  SILENCE,
} from './support/readRequests.js';

/** A subscriber with 69 reads used, on a server whose OpenAI requests are answered by `respond`. */
async function createClient(respond: Responder) {
  const { client, providers } = await setUpReadTest(69);
  const { url } = await startOpenAiServer(respond);
  providers.descriptionReader = createOpenAiReader({
    openAiApiKey: 'test-key',
    openAiUrl: url,
    openAiTranscriptionModel: 'transcription-model',
    openAiExtractionModel: 'extraction-model',
  });
  return client;
}

describe('POST /ai/read with the OpenAI adapter', () => {
  it('counts a success', async () => {
    const output = JSON.stringify({ elements: [spokenElements.slab] });
    const client = await createClient((response) => response.json(createOutputBody(output)));

    await postText(client).expect(200);

    expect(await getReadCount(client)).toBe(70);
  });

  it.each([
    ['a refusal', 200, REFUSAL_BODY, 422, 'nothing_understood'],
    ['truncated output', 200, TRUNCATED_BODY, 502, 'ai_failed'],
    ['output that is not JSON', 200, createOutputBody('A garage.'), 502, 'ai_failed'],
    ['output of another schema', 200, createOutputBody('{"elements":[{}]}'), 502, 'ai_failed'],
    ['status 429', 429, RATE_LIMIT_BODY, 502, 'ai_failed'],
    ['status 500', 500, {}, 502, 'ai_failed'],
  ])('does not count %s', async (_name, providerStatus, providerBody, status, code) => {
    const client = await createClient((response) =>
      response.status(providerStatus).json(providerBody),
    );

    expect(await postText(client)).toMatchObject({ status, body: { code } });
    expect(await getReadCount(client)).toBe(69);
  });

  it.each([
    ['an empty transcript', 200, { text: '' }, 422, 'nothing_understood'],
    ['status 429 from transcription', 429, RATE_LIMIT_BODY, 502, 'ai_failed'],
  ])('does not count %s', async (_name, providerStatus, providerBody, status, code) => {
    const client = await createClient((response) =>
      response.status(providerStatus).json(providerBody),
    );

    expect(await postAudio(client, SILENCE)).toMatchObject({ status, body: { code } });
    expect(await getReadCount(client)).toBe(69);
  });

  it('does not count a body that is unfinished at the timeout', async () => {
    const timeout = new AbortController();
    const client = await createClient((response) =>
      response.type('json').write('{', () => timeout.abort()),
    );
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    onTestFinished(() => timeoutSpy.mockRestore());

    expect(await postText(client)).toMatchObject({ status: 504, body: { code: 'ai_failed' } });
    expect(await getReadCount(client)).toBe(69);
  });
});
