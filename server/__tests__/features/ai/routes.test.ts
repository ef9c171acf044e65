import { describe, expect, it } from 'vitest';
import { createProviders } from '../../../src/providers/createProviders.js';
import { signIn } from '../../support/signIn.js';
import {
  postAudio,
  postText,
  REQUEST_ID,
  setOutcome,
  setUpReadTest,
  SILENCE,
} from './support/readRequests.js';

const SAMPLE_RATE_HZ = 16_000;
const MDHD_DURATION_OFFSET_BYTES = 20;

/** Rewrites the duration in the track's media header box. */
function createAudio(durationSeconds: number): Buffer {
  const audio = Buffer.from(SILENCE);
  audio.writeUInt32BE(
    durationSeconds * SAMPLE_RATE_HZ,
    audio.indexOf('mdhd') + MDHD_DURATION_OFFSET_BYTES,
  );
  return audio;
}

describe('POST /ai/read', () => {
  it('requires a trial or subscription', async () => {
    const { app } = await setUpReadTest();
    const { client } = await signIn(app, 'lee@example.com', 'expired');

    await postText(client).expect(403);
  });

  it('is the only route that answers 503 without an API key', async () => {
    const { client, config, providers } = await setUpReadTest();
    providers.descriptionReader = createProviders(config).descriptionReader;

    expect(await postText(client)).toMatchObject({ status: 503, body: { code: 'ai_unavailable' } });
    await client.get('/account').expect(200);
  });

  it.each([
    [0, 400],
    [4000, 200],
    [4001, 400],
  ])('answers a text of %i characters with %i', async (length, expectedStatus) => {
    const { client } = await setUpReadTest();

    await postText(client, REQUEST_ID, 'a'.repeat(length)).expect(expectedStatus);
  });

  it('understands nothing in an empty transcript', async () => {
    const { client, providers } = await setUpReadTest();
    providers.descriptionReader = {
      transcribeAudio: () => Promise.resolve(''),
      extractElements: () => Promise.reject(new Error('Unexpected extraction.')),
    };

    await postAudio(client, SILENCE).expect(422);
  });

  it('transcribes a recording of 60 seconds', async () => {
    const { client } = await setUpReadTest();

    const { body } = await postAudio(client, createAudio(60)).expect(200);

    expect(body.transcript).toMatch(/^Twenty-four by twenty-four garage/);
  });

  it.each([
    ['62 seconds', createAudio(62), 400, 'audio_too_long'],
    ['another format', Buffer.from('This is a text file.'), 400, 'invalid_audio'],
    ['a truncated file', SILENCE.subarray(0, 200), 400, 'invalid_audio'],
    ['an empty file', Buffer.alloc(0), 400, 'invalid_audio'],
    ['more than 5 MiB', Buffer.alloc(5 * 1024 * 1024 + 1), 413, 'body_too_large'],
  ])('rejects audio of %s', async (_name, audio, status, code) => {
    const { client } = await setUpReadTest();

    expect(await postAudio(client, audio)).toMatchObject({ status, body: { code } });
  });

  it('rejects a multipart body without audio', async () => {
    const { client } = await setUpReadTest();

    const response = await client.post('/ai/read').field('requestId', REQUEST_ID);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('rejects a multipart body without a boundary', async () => {
    const { client } = await setUpReadTest();

    const response = await client.post('/ai/read').type('multipart/form-data').send('audio');

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });
});

describe('POST /dev/ai', () => {
  it('sets the outcome of an audio read', async () => {
    const { client } = await setUpReadTest();
    await setOutcome(client, 'allTypes');

    expect((await postAudio(client, SILENCE)).body).toMatchObject({
      elements: [{ type: 'slab' }, { type: 'foundation' }, { type: 'steps' }, { type: 'pier' }],
    });
  });

  it('leaves other users with the default slab', async () => {
    const { app, client } = await setUpReadTest();
    await setOutcome(client, 'failure');
    const lee = await signIn(app, 'lee@example.com', 'pro');

    expect((await postText(lee.client)).body).toMatchObject({
      elements: [{ type: 'slab', length: { value: 24, unit: 'ft' } }],
    });
  });
});
