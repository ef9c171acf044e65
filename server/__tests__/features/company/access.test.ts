import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  companyMutations,
  logos,
  priceItems,
  titleBlocks,
} from '../../../src/features/company/tables.js';
import { signIn } from '../../support/signIn.js';
import {
  createImage,
  createPriceItem,
  saveLogo,
  savePriceBook,
  saveTitleBlock,
  setUpCompanyTest,
} from './support/companyRequests.js';

const READ_ROUTES = [
  ['get', '/pricebook'],
  ['get', '/titleblock'],
  ['get', '/media/logo'],
] as const;
const WRITE_ROUTES = [
  ['put', '/pricebook'],
  ['put', '/titleblock'],
  ['post', '/media/logo'],
  ['delete', '/media/logo'],
] as const;
const AFTER_TRIAL = '2027-02-01T00:00:00.000Z';

const item = createPriceItem();
const mutationId = randomUUID();

async function setUpOwnerData() {
  const context = await setUpCompanyTest();
  await savePriceBook(context.client, { mutationId, changedItems: [item] }).expect(200);
  await saveTitleBlock(context.client, { company: 'Alder' }).expect(200);
  await saveLogo(context.client, await createImage().png().toBuffer()).expect(200);
  return context;
}

it.each([...READ_ROUTES, ...WRITE_ROUTES])(
  'rejects %s %s without a token',
  async (method, path) => {
    const { app } = await setUpCompanyTest();
    await supertest(app)[method](path).expect(401);
  },
);

describe('after the trial expires', () => {
  it.each(READ_ROUTES)('allows %s %s', async (method, path) => {
    const { client, clock } = await setUpOwnerData();
    clock.setNow(AFTER_TRIAL);
    await client[method](path).expect(200);
  });

  it.each(WRITE_ROUTES)('rejects %s %s', async (method, path) => {
    const { client, clock } = await setUpCompanyTest();
    clock.setNow(AFTER_TRIAL);
    await client[method](path).expect(403);
  });
});

describe('another user', () => {
  async function setUpTwoUsers() {
    const { app, client: owner } = await setUpOwnerData();
    const { client: otherUser } = await signIn(app, 'other@example.com', 'trial');
    return { owner, otherUser };
  }

  it('reads no price item', async () => {
    const { otherUser } = await setUpTwoUsers();
    await otherUser.get('/pricebook').expect(200, { items: [] });
  });

  it('reads an empty title block', async () => {
    const { otherUser } = await setUpTwoUsers();
    expect((await otherUser.get('/titleblock')).body).toMatchObject({
      company: '',
      logoVersion: null,
    });
  });

  it('reads no logo', async () => {
    const { otherUser } = await setUpTwoUsers();
    await otherUser.get('/media/logo').expect(404);
  });

  it('saves a separate item under the same id and mutationId', async () => {
    const { otherUser } = await setUpTwoUsers();
    const changedItems = [{ ...item, price: '1' }];
    await savePriceBook(otherUser, { mutationId, changedItems }).expect(200, {
      items: changedItems,
    });
  });

  it('leaves the item unchanged by saving the same id', async () => {
    const { owner, otherUser } = await setUpTwoUsers();
    await savePriceBook(otherUser, { changedItems: [{ ...item, price: '1' }] }).expect(200);
    await owner.get('/pricebook').expect(200, { items: [item] });
  });

  it('leaves the item unchanged by deleting the same id', async () => {
    const { owner, otherUser } = await setUpTwoUsers();
    await savePriceBook(otherUser, { deletedIds: [item.id] }).expect(200);
    await owner.get('/pricebook').expect(200, { items: [item] });
  });

  it("cannot delete the owner's logo", async () => {
    const { owner, otherUser } = await setUpTwoUsers();
    await otherUser.delete('/media/logo').expect(204);
    await owner.get('/media/logo').expect(200);
  });
});

it('deletes every row with the account', async () => {
  const { client, database } = await setUpOwnerData();
  await client.delete('/account').expect(204);
  const tables = [priceItems, titleBlocks, logos, companyMutations];
  expect(await Promise.all(tables.map((table) => database.$count(table)))).toEqual([0, 0, 0, 0]);
});
