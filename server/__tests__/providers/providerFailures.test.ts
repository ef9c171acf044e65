import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createOpenMeteoProvider } from '../../src/providers/createOpenMeteoProvider.js';
import { createUsgsProvider } from '../../src/providers/createUsgsProvider.js';
import { createTestApp } from '../support/createTestApp.js';
import { startProviderServer, type Responder } from '../support/startProviderServer.js';

const TIMEOUT_MS = 200;

function createErrorResponder(status: number): Responder {
  return (response) => response.status(status).json({ error: true, reason: 'Request refused' });
}

describe.each(['/forecast', '/seismic'])('GET %s answers 502', (path) => {
  it.each<[string, Responder]>([
    ['status 400', createErrorResponder(400)],
    ['status 401', createErrorResponder(401)],
    ['status 403', createErrorResponder(403)],
    ['status 429', createErrorResponder(429)],
    ['status 500', createErrorResponder(500)],
    ['malformed JSON', (response) => response.type('json').send('{"daily":')],
    ['JSON of another shape', (response) => response.json({})],
    ['no reply', () => undefined],
    ['a body that never ends', (response) => response.write('{')],
  ])('when the real adapter receives %s', async (_description, respond) => {
    const { url } = await startProviderServer(respond);
    const { app, providers, config } = await createTestApp({ OPEN_METEO_URL: url, USGS_URL: url });
    Object.assign(providers.weatherProvider, createOpenMeteoProvider(config, TIMEOUT_MS));
    Object.assign(providers.seismicProvider, createUsgsProvider(config, TIMEOUT_MS));

    const response = await supertest(app).get(path).query({ lat: 43.61, lon: -116.2 });

    expect(response).toMatchObject({ status: 502, body: { code: 'provider_unavailable' } });
  });
});
