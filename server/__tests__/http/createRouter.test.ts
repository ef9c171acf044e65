import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../src/http/apiError.js';
import { createRouter } from '../../src/http/createRouter.js';
import type { Route } from '../../src/http/defineRoute.js';
import { createTestDependencies } from '../support/createTestDependencies.js';
import { renameItemRoute } from '../support/renameItemRoute.js';

function createClient(overrides: Partial<Route> = {}): supertest.Agent {
  const router = createRouter([{ ...renameItemRoute, ...overrides }], createTestDependencies());
  return supertest(express().use(router));
}

describe('a declared route', () => {
  it('passes the parsed params, query and body to the handler', async () => {
    const response = await createClient().put('/items/7?revision=3').send({ name: 'Patio' });

    expect(response.body).toEqual({ id: 7, revision: 3, name: 'Patio' });
  });

  it('responds with the declared status', async () => {
    const client = createClient({ response: { ...renameItemRoute.response, status: 201 } });

    const response = await client.put('/items/7').send({ name: 'Patio' });

    expect(response.status).toBe(201);
  });

  it('omits properties that the response schema does not declare', async () => {
    const client = createClient({
      handleRequest: () => Promise.resolve({ id: 7, name: 'Patio', ownerId: 12 }),
    });

    const response = await client.put('/items/7').send({ name: 'Patio' });

    expect(response.body).toEqual({ id: 7, name: 'Patio' });
  });
});

describe('request validation', () => {
  it.each([
    { url: '/items/seven', body: { name: 'Patio' }, path: ['params', 'id'] },
    { url: '/items/7?revision=new', body: { name: 'Patio' }, path: ['query', 'revision'] },
    { url: '/items/7', body: { name: 12 }, path: ['body', 'name'] },
    { url: '/items/7', body: undefined, path: ['body'] },
  ])('names the invalid value at $path', async ({ url, body, path }) => {
    const response = await createClient().put(url).send(body);

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', details: { issues: [{ path }] } },
    });
  });

  it('reports at most 20 issues', async () => {
    const tags = new Array<number>(100).fill(0);

    const response = await createClient().put('/items/7').send({ name: 'Patio', tags });

    expect(response.body).toHaveProperty('details.issues.length', 20);
  });
});

describe('the error format', () => {
  it('answers an unknown path with 404', async () => {
    const response = await createClient().get('/unknown');

    expect(response).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'No route matches GET /unknown.' },
    });
  });

  it('answers malformed JSON with 400', async () => {
    const response = await createClient().put('/items/7').type('json').send('{"name":');

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_json' } });
  });

  it('answers a malformed percent-encoding in the path with 400', async () => {
    const response = await createClient().put('/items/%E0').send({ name: 'Patio' });

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  it('answers a body over 2 MiB with 413', async () => {
    const response = await createClient()
      .put('/items/7')
      .send({ name: 'a'.repeat(2_097_152) });

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  it('sends the status and body of an ApiError', async () => {
    const body = { code: 'stale_revision', message: 'Stale revision.', details: { revision: 4 } };
    const client = createClient({ handleRequest: () => Promise.reject(new ApiError(409, body)) });

    const response = await client.put('/items/7').send({ name: 'Patio' });

    expect(response).toMatchObject({ status: 409, body });
  });

  it('reveals nothing about an unexpected error', async () => {
    const client = createClient({ handleRequest: () => Promise.reject(new Error('secret')) });

    const response = await client.put('/items/7').send({ name: 'Patio' });

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'An unexpected error occurred.',
    });
  });

  it('answers with 500 when the result violates the response schema', async () => {
    const client = createClient({ handleRequest: () => Promise.resolve({ id: 'seven' }) });

    const response = await client.put('/items/7').send({ name: 'Patio' });

    expect(response.status).toBe(500);
  });
});
