import { describe, expect, it } from 'vitest';
import { createTestApp } from '../../support/createTestApp.js';
import { signIn, type TestSession } from '../../support/signIn.js';

const TRIAL_USED = { status: 409, body: { code: 'trial_used' } };
const INVALID_RECEIPT = { status: 422, body: { code: 'invalid_receipt' } };

/** Every receipt verifies as the same purchase. */
async function createAppWithPurchase(expiryTime = '2027-02-10T12:00:00Z') {
  const testApp = await createTestApp();
  testApp.providers.receiptVerifier = {
    verifyReceipt: () => Promise.resolve({ id: 'purchase-1', expiresAt: new Date(expiryTime) }),
  };
  return testApp;
}

function sendReceipt({ client }: TestSession, receipt = 'receipt') {
  return client.post('/subscription/purchase').send({ receipt });
}

describe('POST /subscription/trial', () => {
  it('grants 14 days, whatever the body requests', async () => {
    const { client } = await signIn((await createTestApp()).app);

    const response = await client
      .post('/subscription/trial')
      .send({ tier: 'pro', proUntil: '2030-01-01T00:00:00.000Z' });

    expect(response.body).toMatchObject({
      tier: 'trial',
      proUntil: '2027-01-24T12:00:00.000Z',
      trialUsed: true,
    });
  });

  it.each([
    ['2027-01-24T11:59:59.999Z', 'trial'],
    ['2027-01-24T12:00:00.000Z', 'free'],
  ])('at %s leaves the tier %s', async (time, tier) => {
    const { app, clock } = await createTestApp();
    const { client } = await signIn(app, 'dana@example.com', 'trial');

    clock.setNow(time);

    const response = await client.get('/account');
    expect(response.body).toMatchObject({ tier, proUntil: '2027-01-24T12:00:00.000Z' });
  });

  it('accepts one of five simultaneous requests', async () => {
    const { app } = await createTestApp();
    const phones = await Promise.all(Array.from({ length: 5 }, () => signIn(app)));

    const responses = await Promise.all(
      phones.map(({ client }) => client.post('/subscription/trial')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it('refuses a second trial after account deletion', async () => {
    const { app } = await createTestApp();
    const firstSession = await signIn(app);
    await firstSession.client.post('/subscription/trial').expect(200);
    await firstSession.client.delete('/account').expect(204);

    const { client } = await signIn(app);

    expect(await client.post('/subscription/trial')).toMatchObject(TRIAL_USED);
  });

  it('refuses a trial to a subscriber', async () => {
    const session = await signIn((await createAppWithPurchase()).app);
    await sendReceipt(session).expect(200);

    expect(await session.client.post('/subscription/trial')).toMatchObject(TRIAL_USED);
  });
});

describe('POST /subscription/purchase', () => {
  it("grants the pro tier until the receipt's expiry", async () => {
    const response = await sendReceipt(await signIn((await createAppWithPurchase()).app));

    expect(response.body).toMatchObject({ tier: 'pro', proUntil: '2027-02-10T12:00:00.000Z' });
  });

  it('adds no time for a repeated receipt', async () => {
    const session = await signIn((await createAppWithPurchase()).app);
    await sendReceipt(session).expect(200);

    expect((await sendReceipt(session)).body).toMatchObject({
      proUntil: '2027-02-10T12:00:00.000Z',
    });
  });

  it('never moves proUntil earlier', async () => {
    const { app } = await createAppWithPurchase('2027-01-11T12:00:00Z');

    const response = await sendReceipt(await signIn(app, 'dana@example.com', 'trial'));

    expect(response.body).toMatchObject({ proUntil: '2027-01-24T12:00:00.000Z' });
  });

  it('serves one of two accounts that send the same receipt simultaneously', async () => {
    const { app } = await createAppWithPurchase();
    const dana = await signIn(app, 'dana@example.com');
    const lee = await signIn(app, 'lee@example.com');

    const responses = await Promise.all([sendReceipt(dana), sendReceipt(lee)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('restores the purchase of a deleted account to a new one', async () => {
    const { app } = await createAppWithPurchase();
    const firstSession = await signIn(app);
    await sendReceipt(firstSession).expect(200);
    await firstSession.client.delete('/account').expect(204);

    expect((await sendReceipt(await signIn(app))).body).toMatchObject({ tier: 'pro' });
  });

  it('rejects a receipt that does not verify', async () => {
    const session = await signIn((await createTestApp()).app);

    expect(await sendReceipt(session, 'unknown')).toMatchObject(INVALID_RECEIPT);
  });

  it('rejects an expired receipt', async () => {
    const session = await signIn((await createAppWithPurchase('2027-01-01T00:00:00Z')).app);

    expect(await sendReceipt(session)).toMatchObject(INVALID_RECEIPT);
  });

  it('answers 503 when the store fails', async () => {
    const { app, providers } = await createTestApp();
    providers.receiptVerifier = { verifyReceipt: () => Promise.reject(new Error('Timeout')) };

    const response = await sendReceipt(await signIn(app));

    expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });

  it.each([
    ['too long', 'a'.repeat(65_537)],
    ['text with NUL', 'dev:\0pro'],
  ])('names receipt when it is %s', async (_description, receipt) => {
    const response = await sendReceipt(await signIn((await createTestApp()).app), receipt);

    expect(response).toMatchObject({
      status: 400,
      body: { details: { issues: [{ path: ['body', 'receipt'] }] } },
    });
  });
});
