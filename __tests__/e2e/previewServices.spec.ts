import { openSecondPhone, signIn } from './support/account';
import { expect, getApiUrl, test } from './support/test';

test('signs in against the server in the requested subscription state', async ({ page }) => {
  const { email, token } = await signIn(page, { state: 'pro' });

  const response = await page.request.get(`${getApiUrl()}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  expect(await response.json()).toMatchObject({ email, tier: 'pro' });
});

test('gives a second phone its own session', async ({ page, browser }) => {
  const { email, token } = await signIn(page);

  const secondSession = await signIn(await openSecondPhone(browser), { email });

  expect(secondSession.token).not.toBe(token);
});

test('does not treat a refused API request as a console error', async ({ page }) => {
  await page.goto('/');

  const status = await page.evaluate(
    async (apiUrl) => (await fetch(`${apiUrl}/account`)).status,
    getApiUrl(),
  );

  expect(status).toBe(401);
});
