import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../../../src/createApp.js';
import { createTestDependencies } from '../../support/createTestDependencies.js';
import { createTestDatabase, reserveDatabaseUrl } from '../../support/testDatabase.js';

it('answers 200 when the database answers', async () => {
  const app = createApp(createTestDependencies(await createTestDatabase()));

  const response = await supertest(app).get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers 503 when the database does not exist', async () => {
  const app = createApp(createTestDependencies(reserveDatabaseUrl()));

  const response = await supertest(app).get('/health');

  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});
