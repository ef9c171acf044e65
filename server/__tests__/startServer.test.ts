import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/createLogger.js';
import { startServer } from '../src/startServer.js';
import { createTestDatabase } from './support/testDatabase.js';

it('serves the API on the port that it reports', async () => {
  const config = parseConfig({
    DATABASE_URL: await createTestDatabase(),
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const server = await startServer(config, createLogger('silent'));
  onTestFinished(() => server.stop());

  const response = await supertest(`http://127.0.0.1:${server.port}`).get('/health');

  expect(response.status).toBe(200);
});
