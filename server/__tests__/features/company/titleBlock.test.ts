import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { saveTitleBlock, setUpCompanyTest } from './support/companyRequests.js';

const EMPTY_TITLE_BLOCK = { company: '', licenseNumber: '', drawnBy: '', logoVersion: null };

it('is empty for a new account', async () => {
  const { client } = await setUpCompanyTest();
  await client.get('/titleblock').expect(200, EMPTY_TITLE_BLOCK);
});

it('returns saved text unchanged', async () => {
  const { client } = await setUpCompanyTest();
  const changes = { company: `Peña's "Best",\n%%c 🚧`, licenseNumber: '=1+1', drawnBy: '../DR' };
  await saveTitleBlock(client, changes).expect(200);
  await client.get('/titleblock').expect(200, { ...changes, logoVersion: null });
});

it('merges concurrent changes to different fields', async () => {
  const { client } = await setUpCompanyTest();
  await Promise.all([
    saveTitleBlock(client, { company: 'Alder' }),
    saveTitleBlock(client, { drawnBy: 'DR' }),
  ]);
  expect((await client.get('/titleblock')).body).toMatchObject({ company: 'Alder', drawnBy: 'DR' });
});

it('clears a field that is set to an empty string', async () => {
  const { client } = await setUpCompanyTest();
  await saveTitleBlock(client, { company: 'Alder' }).expect(200);
  await saveTitleBlock(client, { company: '' }).expect(200, EMPTY_TITLE_BLOCK);
});

it('accepts empty changes', async () => {
  const { client } = await setUpCompanyTest();
  await saveTitleBlock(client, {}).expect(200, EMPTY_TITLE_BLOCK);
});

it('keeps a later edit when a mutationId is repeated', async () => {
  const { client } = await setUpCompanyTest();
  const mutationId = randomUUID();
  await saveTitleBlock(client, { company: 'Alder' }, mutationId).expect(200);
  await saveTitleBlock(client, { company: 'Birch' }).expect(200);
  const response = await saveTitleBlock(client, { company: 'Alder' }, mutationId);
  expect(response.body).toHaveProperty('company', 'Birch');
});

it.each([
  ['NUL', { company: 'a\0b' }],
  ['a company of 81 characters', { company: 'a'.repeat(81) }],
  ['a licenseNumber of 41 characters', { licenseNumber: '1'.repeat(41) }],
  ['null', { drawnBy: null }],
])('rejects %s', async (_name, changes) => {
  const { client } = await setUpCompanyTest();
  await saveTitleBlock(client, changes).expect(400);
});
