import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import type { Database } from '../../../src/database/createDatabase.js';
import { users } from '../../../src/features/accounts/tables.js';
import { createTestApp } from '../../support/createTestApp.js';
import { signIn } from '../../support/signIn.js';

const ACCOUNT_DELETED = { status: 401, body: { code: 'account_deleted' } };

/** Returns the rows of every table as text. */
async function dumpDatabase(database: Database): Promise<string> {
  const { rows } = await database.execute(sql`SELECT schema_to_xml('public', false, false, '')`);
  return JSON.stringify(rows);
}

describe('GET /account', () => {
  it('describes a new account', async () => {
    const { client, account } = await signIn((await createTestApp()).app, 'dana@example.com');

    expect((await client.get('/account')).body).toEqual({
      id: account.id,
      email: 'dana@example.com',
      tier: 'free',
      proUntil: null,
      trialUsed: false,
      aiReadsUsed: 0,
      aiReadsResetAt: '2027-02-01T00:00:00.000Z',
      serverTime: '2027-01-10T12:00:00.000Z',
    });
  });

  it('resets the AI read count with the UTC month', async () => {
    const { app, clock } = await createTestApp();
    const { client } = await signIn(app);
    await client.post('/dev/account').send({ state: 'pro', aiReadsUsed: 70 }).expect(200);

    clock.setNow('2027-02-01T00:00:00Z');

    expect((await client.get('/account')).body).toMatchObject({
      aiReadsUsed: 0,
      aiReadsResetAt: '2027-03-01T00:00:00.000Z',
    });
  });

  it('ignores a tier that the client sends', async () => {
    const { app } = await createTestApp();
    const grant = { tier: 'pro', grantedTier: 'pro', proUntil: '2030-01-01T00:00:00.000Z' };
    const { client } = await signIn(app, 'dana@example.com');

    await supertest(app)
      .post('/auth/google')
      .send({ idToken: 'dev:dana@example.com', ...grant });
    await client.post('/auth/refresh').send(grant);
    await client.post('/subscription/purchase').send({ receipt: 'unknown', ...grant });

    expect((await client.get('/account')).body).toMatchObject({ tier: 'free', proUntil: null });
  });
});

describe('DELETE /account', () => {
  it("answers another phone's token with account_deleted", async () => {
    const { app } = await createTestApp();
    const firstPhone = await signIn(app);
    const secondPhone = await signIn(app);

    await firstPhone.client.delete('/account').expect(204);

    expect(await secondPhone.client.get('/account')).toMatchObject(ACCOUNT_DELETED);
  });

  it('does not let an old token into the account that replaces it', async () => {
    const { app } = await createTestApp();
    const { client } = await signIn(app);
    await client.delete('/account').expect(204);

    await signIn(app);

    expect(await client.post('/auth/refresh')).toMatchObject(ACCOUNT_DELETED);
  });

  it('leaves no email address, Google ID or user ID in any table', async () => {
    const { app, database } = await createTestApp();
    const { client, account } = await signIn(app, 'dana@example.com');
    await client.post('/subscription/purchase').send({ receipt: 'dev:pro' }).expect(200);
    const identifierPattern = new RegExp(`dana@|${account.id}`);
    expect(await dumpDatabase(database)).toMatch(identifierPattern);

    await client.delete('/account').expect(204);

    expect(await dumpDatabase(database)).not.toMatch(identifierPattern);
  });

  it('keeps other accounts', async () => {
    const { app } = await createTestApp();
    const dana = await signIn(app, 'dana@example.com');
    const lee = await signIn(app, 'lee@example.com');

    await dana.client.delete('/account').expect(204);

    expect((await lee.client.get('/account')).body).toMatchObject({ email: 'lee@example.com' });
  });

  it("carries trial use and the month's AI reads to the next account", async () => {
    const { app } = await createTestApp();
    const { client } = await signIn(app);
    await client.post('/dev/account').send({ state: 'trial', aiReadsUsed: 12 }).expect(200);

    await client.delete('/account').expect(204);

    const { account } = await signIn(app);
    expect(account).toMatchObject({ tier: 'free', trialUsed: true, aiReadsUsed: 12 });
  });

  it('keeps an unused trial available', async () => {
    const { app } = await createTestApp();
    const { client } = await signIn(app);

    await client.delete('/account').expect(204);

    expect((await signIn(app)).account.trialUsed).toBe(false);
  });

  it('recreates nothing for a request that was authenticated before the deletion', async () => {
    const { app, providers, database } = await createTestApp();
    const { client } = await signIn(app);
    providers.receiptVerifier = {
      verifyReceipt: async () => {
        await client.delete('/account').expect(204);
        return { id: 'purchase-1', expiresAt: new Date('2027-02-10T12:00:00Z') };
      },
    };

    const response = await client.post('/subscription/purchase').send({ receipt: 'receipt' });

    expect(response).toMatchObject(ACCOUNT_DELETED);
    expect(await database.$count(users)).toBe(0);
  });
});
