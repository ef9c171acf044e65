import type { Express } from 'express';
import supertest from 'supertest';
import type { AccountState } from '../../dev/setAccountStateRoute.js';
import { accountSchema } from '../../src/features/accounts/schemas.js';
import { sessionSchema, type Session } from '../../src/features/sessions/schemas.js';

export interface TestSession extends Session {
  /** Sends the session's token with each request. */
  client: supertest.Agent;
}

export function createAuthorizedClient(app: Express | string, token: string): supertest.Agent {
  return supertest.agent(app).auth(token, { type: 'bearer' });
}

/** `app` is an Express app or a server's URL. Setting `state` requires the dev app. */
export async function signIn(
  app: Express | string,
  email = 'dana@example.com',
  state?: AccountState,
): Promise<TestSession> {
  const response = await supertest(app)
    .post('/auth/google')
    .send({ idToken: `dev:${email}` })
    .expect(200);
  const { token, account } = sessionSchema.parse(response.body);
  const client = createAuthorizedClient(app, token);
  if (!state) {
    return { token, account, client };
  }
  const stateResponse = await client.post('/dev/account').send({ state }).expect(200);
  return { token, account: accountSchema.parse(stateResponse.body), client };
}
