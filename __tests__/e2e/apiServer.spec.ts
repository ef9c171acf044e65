import { expect, test } from './support/test';

test('the dev server is healthy on a database that it created', async ({ request }) => {
  test.skip(process.env.API_URL === undefined, 'PREVIEW_URL is set and API_URL is not.');

  const response = await request.get(`${process.env.API_URL}/health`);

  expect(response.status()).toBe(200);
});
