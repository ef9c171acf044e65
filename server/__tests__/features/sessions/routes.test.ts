import { decodeJwt } from 'jose';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createApp } from '../../../src/createApp.js';
import { sessionSchema } from '../../../src/features/sessions/schemas.js';
import { sessions } from '../../../src/features/sessions/tables.js';
import { createTestApp } from '../../support/createTestApp.js';
import { createTestDependencies } from '../../support/createTestDependencies.js';
import { createAuthorizedClient, signIn } from '../../support/signIn.js';

const UNAUTHENTICATED = { status: 401, body: { code: 'unauthenticated' } };

describe('POST /auth/google', () => {
  it('issues a token that expires after 60 days', async () => {
    const { token } = await signIn((await createTestApp()).app);

    expect(decodeJwt(token).exp).toBe(Date.parse('2027-03-11T12:00:00Z') / 1000);
  });

  it('creates one account for simultaneous first sign-ins', async () => {
    const { app } = await createTestApp();

    const [first, second] = await Promise.all([signIn(app), signIn(app)]);

    expect(second.account.id).toBe(first.account.id);
  });

  it('keeps the account when its email address changes', async () => {
    const { app, providers } = await createTestApp();
    const { account } = await signIn(app, 'dana@example.com');
    vi.spyOn(providers.googleTokenVerifier, 'verifyIdToken').mockResolvedValue({
      googleId: 'dev:dana@example.com',
      email: 'office@example.com',
    });

    const session = await signIn(app);

    expect(session.account).toMatchObject({ id: account.id, email: 'office@example.com' });
  });

  it("answers 503 when Google's key set is unavailable", async () => {
    const { app, providers } = await createTestApp();
    vi.spyOn(providers.googleTokenVerifier, 'verifyIdToken').mockRejectedValue(
      new Error('Timeout'),
    );

    const response = await supertest(app).post('/auth/google').send({ idToken: 'token' });

    expect(response).toMatchObject({ status: 503, body: { code: 'sign_in_unavailable' } });
  });

  it.each([
    ['missing', undefined],
    ['not a string', 7],
    ['too long', 'a'.repeat(4097)],
    ['text with NUL', 'dev:da\0na@example.com'],
  ])('names idToken when it is %s', async (_description, idToken) => {
    const app = createApp(createTestDependencies());

    const response = await supertest(app).post('/auth/google').send({ idToken });

    expect(response).toMatchObject({
      status: 400,
      body: { details: { issues: [{ path: ['body', 'idToken'] }] } },
    });
  });

  it('deletes expired sessions', async () => {
    const { app, clock, database } = await createTestApp();
    await signIn(app, 'dana@example.com');
    clock.setNow('2027-03-12T00:00:00Z');

    await signIn(app, 'lee@example.com');

    expect(await database.$count(sessions)).toBe(1);
  });

  it('logs no token, receipt or email address', async () => {
    const { app, logLines } = await createTestApp();
    const { client, token } = await signIn(app, 'dana@example.com');

    await client.post('/subscription/purchase').send({ receipt: 'dev:pro' }).expect(200);

    expect(logLines).toHaveLength(2);
    expect(logLines.join()).not.toContain(token);
    expect(logLines.join()).not.toMatch(/dana@|dev:pro/);
  });
});

describe('authentication', () => {
  it.each(['', 'Bearer', 'Bearer a.b.c', 'Basic ZGFuYQ=='])(
    'rejects the header "%s"',
    async (header) => {
      const app = createApp(createTestDependencies());

      const response = await supertest(app).get('/account').set('Authorization', header);

      expect(response).toMatchObject(UNAUTHENTICATED);
    },
  );

  it('rejects an expired token', async () => {
    const { app, clock } = await createTestApp();
    const { client } = await signIn(app);

    clock.setNow('2027-03-11T12:00:00Z');

    expect(await client.get('/account')).toMatchObject(UNAUTHENTICATED);
  });

  it('rejects a token signed with another secret', async () => {
    const { app, config } = await createTestApp();
    const { token } = await signIn(app);
    const otherApp = createApp(
      createTestDependencies(config.databaseUrl, { SESSION_SECRET: 'x'.repeat(32) }),
    );

    const response = await createAuthorizedClient(otherApp, token).get('/account');

    expect(response).toMatchObject(UNAUTHENTICATED);
  });

  it('does not report account_deleted for a token that the database does not know', async () => {
    const { token } = await signIn((await createTestApp()).app);
    const { app: emptyApp } = await createTestApp();

    const response = await createAuthorizedClient(emptyApp, token).get('/account');

    expect(response).toMatchObject(UNAUTHENTICATED);
  });

  it('answers 500, not 401, when the database is unavailable', async () => {
    const { token } = await signIn((await createTestApp()).app);
    const failingApp = createApp(createTestDependencies());

    const response = await createAuthorizedClient(failingApp, token).get('/account');

    expect(response.status).toBe(500);
  });

  it('runs one query', async () => {
    const { app, database } = await createTestApp();
    const { client } = await signIn(app);
    const querySpy = vi.spyOn(database.$client, 'query');

    await client.get('/account').expect(200);

    expect(querySpy).toHaveBeenCalledOnce();
  });
});

describe('POST /auth/refresh', () => {
  it('extends the session past its first expiry', async () => {
    const { app, clock } = await createTestApp();
    const { client } = await signIn(app);
    clock.setNow('2027-03-01T00:00:00Z');

    const { token } = sessionSchema.parse((await client.post('/auth/refresh')).body);

    clock.setNow('2027-04-01T00:00:00Z');
    // A sign-in deletes the expired sessions.
    await signIn(app, 'lee@example.com');
    expect((await createAuthorizedClient(app, token).get('/account')).status).toBe(200);
  });

  it('keeps the previous token valid', async () => {
    const { client } = await signIn((await createTestApp()).app);

    await client.post('/auth/refresh').expect(200);

    expect((await client.get('/account')).status).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const { client } = await signIn((await createTestApp()).app);

    await client.delete('/auth/session').expect(204);

    expect(await client.get('/account')).toMatchObject(UNAUTHENTICATED);
  });

  it("keeps the user's other sessions", async () => {
    const { app } = await createTestApp();
    const firstPhone = await signIn(app);
    const secondPhone = await signIn(app);

    await firstPhone.client.delete('/auth/session').expect(204);

    expect((await secondPhone.client.get('/account')).status).toBe(200);
  });
});
