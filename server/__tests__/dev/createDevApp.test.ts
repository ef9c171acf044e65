import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createDevApp } from '../../dev/createDevApp.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestDependencies } from '../support/createTestDependencies.js';
import { signIn } from '../support/signIn.js';

it.each([
  ['free', { tier: 'free', proUntil: null, trialUsed: false }],
  ['trial', { tier: 'trial', proUntil: '2027-01-24T12:00:00.000Z', trialUsed: true }],
  ['trialEnding', { tier: 'trial', proUntil: '2027-01-12T12:00:00.000Z', trialUsed: true }],
  ['pro', { tier: 'pro', proUntil: '2027-02-09T12:00:00.000Z', trialUsed: true }],
  ['expired', { tier: 'free', proUntil: '2027-01-09T12:00:00.000Z', trialUsed: true }],
] as const)('sets the account state %s', async (state, expected) => {
  const { account } = await signIn((await createTestApp()).app, 'dana@example.com', state);

  expect(account).toMatchObject(expected);
});

it.each([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['https://example.com', undefined],
])('answers a preflight from %s with the allowed origin %s', async (origin, expected) => {
  const app = createDevApp(createTestDependencies());

  const response = await supertest(app).options('/account').set('Origin', origin);

  expect(response.headers['access-control-allow-origin']).toBe(expected);
});
