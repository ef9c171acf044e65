import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../src/createApp.js';
import { createTestDependencies } from './support/createTestDependencies.js';

it('sets security headers', async () => {
  const response = await supertest(createApp(createTestDependencies())).get('/unknown');

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

it('logs a request without its Authorization header or query string', async () => {
  const dependencies = createTestDependencies();

  await supertest(createApp(dependencies))
    .get('/unknown?lat=43.6')
    .set('Authorization', 'Bearer token');

  expect(dependencies.logLines).toEqual([
    expect.stringContaining('"req":{"id":1,"method":"GET","path":"/unknown"}'),
  ]);
});

it('logs the cause of a server error', async () => {
  const dependencies = createTestDependencies();

  await supertest(createApp(dependencies)).get('/health');

  // SQLSTATE 3D000: the database does not exist.
  expect(dependencies.logLines).toEqual([expect.stringContaining('"code":"3D000"')]);
});
