import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { sessionSchema } from '../src/features/sessions/schemas.js';
import { createAuthorizedClient } from './support/signIn.js';
import {
  GOOGLE_CLIENT_ID,
  signIdToken,
  startGoogleKeyServer,
} from './support/startGoogleKeyServer.js';
import { createTestDatabase, reserveDatabaseUrl } from './support/testDatabase.js';

function spawnReleaseEntry(environment: NodeJS.ProcessEnv) {
  return spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
}

async function startReleaseEntry() {
  const serverProcess = spawnReleaseEntry({
    DATABASE_URL: await createTestDatabase(),
    SESSION_SECRET: 's'.repeat(32),
    GOOGLE_ID_HMAC_SECRET: 'h'.repeat(32),
    GOOGLE_CLIENT_IDS: GOOGLE_CLIENT_ID,
    OPEN_METEO_API_KEY: 'weather-key',
    GOOGLE_KEY_SET_URL: await startGoogleKeyServer(),
  });
  const exit = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill();
    await exit;
  });
  const logEvent = await once(createInterface(serverProcess.stdout), 'line');
  const { port } = z.object({ port: z.number() }).parse(JSON.parse(String(logEvent[0])));
  return { url: `http://127.0.0.1:${port}`, serverProcess, exit };
}

async function signInWithGoogle(url: string) {
  const idToken = await signIdToken();
  const response = await supertest(url).post('/auth/google').send({ idToken }).expect(200);
  return createAuthorizedClient(url, sessionSchema.parse(response.body).token);
}

it('refuses to start without its secrets', async () => {
  const serverProcess = spawnReleaseEntry({ DATABASE_URL: reserveDatabaseUrl() });

  expect(await text(serverProcess.stderr)).toContain('Invalid configuration. SESSION_SECRET');
});

it('rejects a dev: ID token', async () => {
  const { url } = await startReleaseEntry();

  const response = await supertest(url)
    .post('/auth/google')
    .send({ idToken: 'dev:dana@example.com' });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
});

it('rejects a dev: receipt', async () => {
  const client = await signInWithGoogle((await startReleaseEntry()).url);

  const response = await client.post('/subscription/purchase').send({ receipt: 'dev:pro' });

  expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
});

it('does not mount /dev/account', async () => {
  const client = await signInWithGoogle((await startReleaseEntry()).url);

  const response = await client.post('/dev/account').send({ state: 'pro' });

  expect(response.status).toBe(404);
});

it('exits with code 0 on SIGTERM', async () => {
  const { url, serverProcess, exit } = await startReleaseEntry();
  await signInWithGoogle(url);

  serverProcess.kill('SIGTERM');

  expect(await exit).toEqual([0, null]);
});
