import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { createTestApp } from '../../support/createTestApp.js';

it('returns the category without a token', async () => {
  const { app } = await createTestApp();
  await supertest(app).get('/seismic?lat=34&lon=-118').expect(200, { category: 'D' });
});

it('caches the absence of a category', async () => {
  const { app, providers } = await createTestApp();
  const fetchCategory = vi.spyOn(providers.seismicProvider, 'fetchCategory');
  await supertest(app).get('/seismic?lat=0&lon=0');
  await supertest(app).get('/seismic?lat=0&lon=0').expect(200, { category: null });
  expect(fetchCategory).toHaveBeenCalledOnce();
});

it('answers 502 when the provider fails', async () => {
  const { app } = await createTestApp();
  await supertest(app).get('/seismic?lat=24.56&lon=-81.78').expect(502, {
    code: 'provider_unavailable',
    message: 'The seismic provider is unavailable.',
  });
});
