import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { priceBookSchema } from '../../../src/features/company/schemas/priceBook.js';
import { createPriceItem, savePriceBook, setUpCompanyTest } from './support/companyRequests.js';

const concrete = createPriceItem();
const stake = createPriceItem({ material: 'stake', label: 'Stake', unit: 'each', price: '2' });

async function setUpPriceBook(changedItems = [concrete, stake]) {
  const { client } = await setUpCompanyTest();
  await savePriceBook(client, { changedItems }).expect(200);
  return client;
}

it('is empty for a new account', async () => {
  const { client } = await setUpCompanyTest();
  await client.get('/pricebook').expect(200, { items: [] });
});

it.each([
  { price: '0' },
  { price: '0.1250' },
  { price: '9999999.9999' },
  { label: `Peña's "mix",\n=1+1 🚧` },
])('returns %j unchanged', async (overrides) => {
  const item = createPriceItem(overrides);
  const client = await setUpPriceBook([item]);
  await client.get('/pricebook').expect(200, { items: [item] });
});

it('keeps the index of an edited item', async () => {
  const client = await setUpPriceBook();
  const editedItem = { id: concrete.id, material: 'other', label: 'Pump', unit: 'hr', price: '9' };
  await savePriceBook(client, { changedItems: [editedItem] }).expect(200, {
    items: [editedItem, stake],
  });
});

it('deletes only the items in deletedIds', async () => {
  const client = await setUpPriceBook();
  await savePriceBook(client, { deletedIds: [concrete.id] }).expect(200, { items: [stake] });
});

describe('edits on two phones', () => {
  it('keeps every item of concurrent requests', async () => {
    const client = await setUpPriceBook([]);
    const items = Array.from({ length: 6 }, () => createPriceItem());
    await Promise.all(items.map((item) => savePriceBook(client, { changedItems: [item] })));
    expect((await client.get('/pricebook')).body).toHaveProperty('items.length', 6);
  });

  it('restores a deleted item that is edited later', async () => {
    const client = await setUpPriceBook([stake]);
    await savePriceBook(client, { deletedIds: [stake.id] }).expect(200);
    await savePriceBook(client, { changedItems: [stake] }).expect(200, { items: [stake] });
  });

  it('accepts a second deletion of an item', async () => {
    const client = await setUpPriceBook([stake]);
    await savePriceBook(client, { deletedIds: [stake.id] }).expect(200);
    await savePriceBook(client, { deletedIds: [stake.id] }).expect(200, { items: [] });
  });

  it('keeps a later edit when a mutationId is repeated', async () => {
    const client = await setUpPriceBook([]);
    const mutation = { mutationId: randomUUID(), changedItems: [concrete] };
    const editedItem = { ...concrete, price: '180' };
    await savePriceBook(client, mutation).expect(200);
    await savePriceBook(client, { changedItems: [editedItem] }).expect(200);
    await savePriceBook(client, mutation).expect(200, { items: [editedItem] });
  });
});

describe('the limit of 500 items', () => {
  function setUpFullPriceBook() {
    return setUpPriceBook([concrete, ...Array.from({ length: 499 }, () => createPriceItem())]);
  }

  it('rejects another item', async () => {
    const client = await setUpFullPriceBook();
    expect(await savePriceBook(client, { changedItems: [stake] })).toMatchObject({
      status: 422,
      body: { code: 'price_book_full', details: { maxItemCount: 500 } },
    });
  });

  it('applies no part of a rejected request', async () => {
    const client = await setUpFullPriceBook();
    await savePriceBook(client, { changedItems: [{ ...concrete, price: '1' }, stake] }).expect(422);
    expect((await client.get('/pricebook')).body).toHaveProperty('items.0', concrete);
  });

  it('applies a rejected mutationId after a deletion', async () => {
    const client = await setUpFullPriceBook();
    const mutation = { mutationId: randomUUID(), changedItems: [stake] };
    await savePriceBook(client, mutation).expect(422);
    await savePriceBook(client, { deletedIds: [concrete.id] }).expect(200);
    const response = await savePriceBook(client, mutation);
    expect(priceBookSchema.parse(response.body).items.at(-1)).toEqual(stake);
  });

  it('holds for concurrent requests', async () => {
    const client = await setUpPriceBook(Array.from({ length: 499 }, () => createPriceItem()));
    const responses = await Promise.all(
      [concrete, stake].map((item) => savePriceBook(client, { changedItems: [item] })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe('validation', () => {
  it.each([
    ['NUL in label', { label: 'a\0b' }],
    ['an unpaired surrogate in unit', { unit: '\ud83d' }],
    ['a label of 81 characters', { label: 'a'.repeat(81) }],
    ['an unknown material', { material: 'lumber' }],
    ['a negative price', { price: '-1' }],
    ['a price with 5 decimals', { price: '0.12345' }],
    ['a price with 8 digits', { price: '10000000' }],
    ['the price NaN', { price: 'NaN' }],
  ])('rejects %s', async (_name, overrides) => {
    const { client } = await setUpCompanyTest();
    await savePriceBook(client, { changedItems: [{ ...concrete, ...overrides }] }).expect(400);
  });

  it.each([
    [
      'ids that differ only in case',
      { changedItems: [stake, { ...stake, id: stake.id.toUpperCase() }] },
    ],
    ['an id that is changed and deleted', { changedItems: [stake], deletedIds: [stake.id] }],
    ['501 changedItems', { changedItems: Array.from({ length: 501 }, () => createPriceItem()) }],
  ])('rejects %s', async (_name, body) => {
    const { client } = await setUpCompanyTest();
    await savePriceBook(client, body).expect(400);
  });
});
