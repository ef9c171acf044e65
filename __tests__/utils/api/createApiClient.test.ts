import axios, { AxiosError, type AxiosResponse } from 'axios';
import { createHttpFake } from '../../../dev/fakes/http/createHttpFake';
import { createApiClient } from '../../../src/utils/api/createApiClient';

function createClient() {
  const server = createHttpFake({ getTimeMs: () => Date.UTC(2027, 9, 6, 12) });
  const { token } = server.createSession('ana@example.com');
  return { server, token, api: createApiClient(server.http, async () => token) };
}

/** Returns a client whose every request gets the reply `status` with the body `data`. */
function createClientWithReply(status: number, data: unknown) {
  const http = axios.create({
    adapter: async (config) => {
      const response: AxiosResponse = { status, statusText: '', data, headers: {}, config };
      if (status >= 300) throw new AxiosError('Failed.', undefined, config, null, response);
      return response;
    },
  });
  return createApiClient(http, async () => null);
}

test('sends the token as a bearer header', async () => {
  const { api, server, token } = createClient();
  await api.getAccount();
  expect(server.requests[0]?.token).toBe(token);
});

test.each([
  [400, 'rejected'],
  [401, 'unauthenticated'],
  [403, 'forbidden'],
  [408, 'unavailable'],
  [409, 'conflict'],
  [422, 'rejected'],
  [429, 'unavailable'],
  [503, 'unavailable'],
])('classifies status %d as %s', async (status, kind) => {
  const api = createClientWithReply(status, { code: 'code', message: '', details: { limit: 1 } });
  const expectedFailure = { kind, status, code: 'code', details: { limit: 1 } };
  await expect(api.getAccount()).rejects.toMatchObject(expectedFailure);
});

test.each([200, 401, 403, 404])('treats an HTML %d as unavailable', async (status) => {
  const api = createClientWithReply(status, '<html></html>');
  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'unavailable' });
});

test.each(['offline', 'timeout'] as const)('classifies the fault %s', async (fault) => {
  const { api, server } = createClient();
  server.injectFault('GET /account', fault);
  await expect(api.getAccount()).rejects.toMatchObject({ kind: fault });
});

test('passes on a listed job in a newer format', async () => {
  const job = { id: '00000000-0000-4000-8000-0000000000a1', name: 'Barn', formatVersion: 2 };
  const date = '2027-10-06T12:00:00.000Z';
  const jobs = [{ job, revision: 1, createdAt: date, updatedAt: date }];
  const api = createClientWithReply(200, { jobs, deletions: [], cursor: 1, hasMore: false });
  expect((await api.listJobs({ cursor: 0 })).jobs[0]?.job).toEqual(job);
});
