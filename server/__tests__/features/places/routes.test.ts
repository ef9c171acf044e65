import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createTestApp } from '../../support/createTestApp.js';

describe('GET /places', () => {
  it('returns places without a token', async () => {
    const { app } = await createTestApp();
    const response = await request(app).get('/places').query({ query: '83702' });
    expect(response.body).toEqual({
      places: [{ label: 'Boise, ID 83702', lat: 43.632, lon: -116.205 }],
    });
  });

  it.each([
    [0, 400],
    [200, 200],
    [201, 400],
  ])('answers a query of %i characters with status %i', async (length, expectedStatus) => {
    const { app } = await createTestApp();
    const response = await request(app).get(`/places?query=${'a'.repeat(length)}`);
    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /places/nearest', () => {
  it('returns the nearest place without a token', async () => {
    const { app } = await createTestApp();
    const response = await request(app).get('/places/nearest?lat=43.62&lon=-116.21');
    expect(response.body).toMatchObject({ place: { label: 'Boise, ID' } });
  });

  it('returns null far from any place', async () => {
    const { app } = await createTestApp();
    const response = await request(app).get('/places/nearest?lat=30&lon=-40');
    expect(response.body).toEqual({ place: null });
  });

  it.each(['lat=91&lon=0', 'lat=0&lon=-181', 'lat=&lon=0', 'lat=north&lon=0', 'lat=43'])(
    'rejects %s',
    async (query) => {
      const { app } = await createTestApp();
      const response = await request(app).get(`/places/nearest?${query}`);
      expect(response.body).toMatchObject({ code: 'invalid_request' });
    },
  );
});

describe('the place rate limit', () => {
  it.each(['/places?query=boise', '/places/nearest?lat=43&lon=-116'])(
    'rejects a request to %s past the limit',
    async (path) => {
      const { app } = await createTestApp({ PLACE_LIMIT_PER_MINUTE: '1' });
      const lastAccepted = await request(app).get(path);
      const firstRejected = await request(app).get(path);
      expect([lastAccepted.status, firstRejected.status]).toEqual([200, 429]);
    },
  );
});
