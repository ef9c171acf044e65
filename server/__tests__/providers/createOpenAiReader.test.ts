import { describe, expect, it } from 'vitest';
import type { DescriptionReader } from '../../src/features/ai/descriptionReader.js';
import { createOpenAiReader } from '../../src/providers/createOpenAiReader.js';
import { EXTRACTION_PROMPT } from '../../src/providers/extractionPrompt.js';
import spokenElements from '../fixtures/spokenElements.json' with { type: 'json' };
import {
  createOutputBody,
  RATE_LIMIT_BODY,
  REFUSAL_BODY,
  startOpenAiServer,
  TRUNCATED_BODY,
} from '../support/startOpenAiServer.js';
import type { Responder } from '../support/startProviderServer.js';

const AUDIO = Buffer.from('audio bytes');
const DESCRIPTION = 'Twenty-four by twenty-four garage';

async function setUpReader(respond: Responder) {
  const { url, requests } = await startOpenAiServer(respond);
  const reader = createOpenAiReader({
    openAiApiKey: 'test-key',
    openAiUrl: url,
    openAiTranscriptionModel: 'transcription-model',
    openAiExtractionModel: 'extraction-model',
  });
  return { reader, requests };
}

function transcribeAudio(reader: DescriptionReader, signal = new AbortController().signal) {
  return reader.transcribeAudio(AUDIO, signal);
}

function extractElements(reader: DescriptionReader, signal = new AbortController().signal) {
  return reader.extractElements(DESCRIPTION, signal);
}

function respondWithElements(elements: unknown[]): Responder {
  return (response) => response.json(createOutputBody(JSON.stringify({ elements })));
}

describe('transcribeAudio', () => {
  it('uploads the audio as an M4A file to the configured model', async () => {
    const { reader, requests } = await setUpReader((response) => response.json({ text: '' }));
    await transcribeAudio(reader);
    expect(requests[0]).toMatchObject({
      path: '/v1/audio/transcriptions',
      body: { model: 'transcription-model' },
      file: { originalname: 'description.m4a', mimetype: 'audio/mp4', buffer: AUDIO },
    });
  });

  it.each([
    [' Six piers.\n', 'Six piers.'],
    ['', ''],
    [' \n', ''],
  ])('reads the transcript %j as %j', async (text, expected) => {
    const { reader } = await setUpReader((response) => response.json({ text }));
    expect(await transcribeAudio(reader)).toBe(expected);
  });
});

describe('extractElements', () => {
  it('sends the description apart from the prompt, with storage disabled', async () => {
    const { reader, requests } = await setUpReader(respondWithElements([]));
    await extractElements(reader);
    expect(requests[0]?.body).toMatchObject({
      model: 'extraction-model',
      instructions: EXTRACTION_PROMPT,
      input: DESCRIPTION,
      store: false,
      text: { format: { type: 'json_schema', strict: true, schema: { type: 'object' } } },
    });
  });

  it.each(['minimum', 'maximum', 'oneOf', 'allOf'])(
    'sends a schema without %s',
    async (keyword) => {
      const { reader, requests } = await setUpReader(respondWithElements([]));
      await extractElements(reader);
      expect(JSON.stringify(requests[0]?.body.text.format.schema)).not.toMatch(
        new RegExp(keyword, 'i'),
      );
    },
  );

  it.each(Object.values(spokenElements))('reads an element of type $type', async (element) => {
    const { reader } = await setUpReader(respondWithElements([element]));
    expect(await extractElements(reader)).toEqual([element]);
  });

  it('keeps an out-of-range thickness', async () => {
    const slab = { ...spokenElements.slab, thickness: { value: 30, unit: 'in' } };
    const { reader } = await setUpReader(respondWithElements([slab]));
    expect(await extractElements(reader)).toMatchObject([{ thickness: { value: 30, unit: 'in' } }]);
  });

  it('returns no elements for a refusal', async () => {
    const { reader } = await setUpReader((response) => response.json(REFUSAL_BODY));
    expect(await extractElements(reader)).toEqual([]);
  });

  it('rejects truncated output', async () => {
    const { reader } = await setUpReader((response) => response.json(TRUNCATED_BODY));
    await expect(extractElements(reader)).rejects.toThrow(
      'status incomplete, reason max_output_tokens',
    );
  });

  it('rejects output that is not JSON', async () => {
    const { reader } = await setUpReader((response) =>
      response.json(createOutputBody('A garage.')),
    );
    await expect(extractElements(reader)).rejects.toThrow(SyntaxError);
  });

  it('rejects output that violates the schema', async () => {
    const { reader } = await setUpReader(
      respondWithElements([{ ...spokenElements.slab, width: 24 }]),
    );
    await expect(extractElements(reader)).rejects.toMatchObject({
      issues: [{ path: ['elements', 0, 'width'] }],
    });
  });
});

describe.each([
  ['transcription request', transcribeAudio],
  ['extraction request', extractElements],
])('%s', (_name, sendRequest) => {
  const respondWithRateLimit: Responder = (response) => response.status(429).json(RATE_LIMIT_BODY);

  it('has the API key as a bearer token', async () => {
    const { reader, requests } = await setUpReader(respondWithRateLimit);
    await Promise.allSettled([sendRequest(reader)]);
    expect(requests[0]?.get('Authorization')).toBe('Bearer test-key');
  });

  it('rejects on status 429 without a retry', async () => {
    const { reader, requests } = await setUpReader(respondWithRateLimit);
    await expect(sendRequest(reader)).rejects.toThrow('429 Rate limit reached');
    expect(requests).toHaveLength(1);
  });

  it('does not follow a redirect', async () => {
    const { reader, requests } = await setUpReader((response) =>
      response.redirect(307, '/v1/responses'),
    );
    await Promise.allSettled([sendRequest(reader)]);
    expect(requests).toHaveLength(1);
  });

  it('rejects a body of another shape', async () => {
    const { reader } = await setUpReader((response) => response.json({}));
    await expect(sendRequest(reader)).rejects.toThrow();
  });

  it('rejects when the signal aborts during a slow body', async () => {
    const controller = new AbortController();
    // The body exceeds the socket buffers, so the write completes only after the client reads it.
    const unfinishedBody = Buffer.alloc(32 * 1024 * 1024, ' ');
    const { reader } = await setUpReader((response) =>
      response.type('json').write(unfinishedBody, () => controller.abort()),
    );
    await expect(sendRequest(reader, controller.signal)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
