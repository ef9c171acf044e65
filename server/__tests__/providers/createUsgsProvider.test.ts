import { expect, it } from 'vitest';
import { createUsgsProvider } from '../../src/providers/createUsgsProvider.js';
import { startProviderServer } from '../support/startProviderServer.js';

async function fetchCategory(status: string, result: unknown) {
  const { url, requests } = await startProviderServer((response) =>
    response.json({ request: { status }, response: result }),
  );
  const category = await createUsgsProvider({ usgsUrl: url }).fetchCategory({ lat: 34, lon: -118 });
  return { category, request: requests[0] };
}

it('sends the documented query', async () => {
  expect((await fetchCategory('success', { data: { sdc: 'D' } })).request?.query).toEqual({
    latitude: '34',
    longitude: '-118',
    riskCategory: 'II',
    siteClass: 'Default',
    title: 'Quarteryard',
  });
});

it('sends a User-Agent', async () => {
  const { request } = await fetchCategory('success', { data: { sdc: 'D' } });
  expect(request?.get('User-Agent')).toBe('Quarteryard');
});

it.each(['D', null])('reads the category %s', async (sdc) => {
  expect((await fetchCategory('success', { data: { sdc } })).category).toBe(sdc);
});

it('reads "out of bounds" inside HTTP 200 as no category', async () => {
  expect((await fetchCategory('error', 'Location is out of bounds')).category).toBeNull();
});

it('rejects any other error inside HTTP 200', async () => {
  await expect(fetchCategory('error', 'Connection refused')).rejects.toThrow('Connection refused');
});
