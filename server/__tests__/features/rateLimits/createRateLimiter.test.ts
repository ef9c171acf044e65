import type { Express } from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../../../src/createApp.js';
import { createTestApp } from '../../support/createTestApp.js';
import { createTestDependencies } from '../../support/createTestDependencies.js';
import { signIn } from '../../support/signIn.js';

const ONE_SIGN_IN = { SIGN_IN_LIMIT_PER_MINUTE: '1' };

function signInThroughProxy(app: Express, forwardedFor: string) {
  return supertest(app)
    .post('/auth/google')
    .set('X-Forwarded-For', forwardedFor)
    .send({ idToken: 'dev:dana@example.com' });
}

it('shares the sign-in limit between apps on one database', async () => {
  const { app, config } = await createTestApp(ONE_SIGN_IN);
  const secondApp = createApp(createTestDependencies(config.databaseUrl, ONE_SIGN_IN));
  await signIn(app);

  const response = await supertest(secondApp).post('/auth/google').send({ idToken: 'token' });

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const { app } = await createTestApp(ONE_SIGN_IN);
  await signInThroughProxy(app, '192.0.2.1').expect(200);

  expect((await signInThroughProxy(app, '192.0.2.2')).status).toBe(429);
});

it('counts each client behind a trusted proxy separately', async () => {
  const { app } = await createTestApp({ ...ONE_SIGN_IN, TRUSTED_PROXY_COUNT: '1' });
  await signInThroughProxy(app, '192.0.2.1').expect(200);

  expect((await signInThroughProxy(app, '192.0.2.2')).status).toBe(200);
});

it('ignores the addresses before the one that the trusted proxy appends', async () => {
  const { app } = await createTestApp({ ...ONE_SIGN_IN, TRUSTED_PROXY_COUNT: '1' });
  await signInThroughProxy(app, '192.0.2.1').expect(200);

  expect((await signInThroughProxy(app, '192.0.2.2, 192.0.2.1')).status).toBe(429);
});

it('limits the receipts of one account', async () => {
  const { client } = await signIn((await createTestApp({ PURCHASE_LIMIT_PER_MINUTE: '1' })).app);
  await client.post('/subscription/purchase').send({ receipt: 'unknown' }).expect(422);

  const response = await client.post('/subscription/purchase').send({ receipt: 'unknown' });

  expect(response.status).toBe(429);
});
