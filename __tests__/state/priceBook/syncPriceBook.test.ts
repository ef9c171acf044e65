import {
  selectIsPriceBookRejected,
  selectPriceItems,
} from '../../../src/state/priceBook/priceBookSelectors';
import { deletePriceItem, savePriceItem } from '../../../src/state/priceBook/priceBookThunks';
import { deleteAccount, signOut } from '../../../src/state/session/sessionThunks';
import { EDIT_DELAY_MS } from '../../../src/state/sync/createSyncScheduler';
import { startBackgroundSync } from '../../../src/state/sync/startBackgroundSync';
import { selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import { syncAccountData } from '../../../src/state/sync/syncThunks';
import { undoLastRemoval } from '../../../src/state/undo/undoThunks';
import type { PriceItem } from '../../../src/utils/api/generated/types.gen';
import { waitForWrites } from '../support/stateFixtures';
import {
  ANA_EMAIL,
  BEN_EMAIL,
  createPhone,
  createServer,
  type TestPhone,
} from '../support/syncFixtures';

const PUMP: PriceItem = {
  id: '00000000-0000-4000-a000-000000000001',
  material: 'other',
  label: 'Pump',
  unit: 'day',
  price: '900',
};
const SEALER: PriceItem = {
  ...PUMP,
  id: '00000000-0000-4000-a000-000000000002',
  label: 'Sealer',
  price: '45',
};
const REJECTION = { status: 422, code: 'too_many_items' };

function listPrices(phone: TestPhone) {
  return selectPriceItems(phone.store.getState()).map(({ label, price }) => `${label} ${price}`);
}

function countSaveRequests(phone: TestPhone) {
  return phone.server.requests.filter(({ route }) => route === 'PUT /pricebook').length;
}

async function createPhonesWithUnsentPump() {
  const server = createServer();
  const first = await createPhone(server);
  const second = await createPhone(server);
  first.store.dispatch(savePriceItem(PUMP));
  return { server, first, second };
}

async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.runSync();
}

afterEach(() => jest.useRealTimers());

test('an offline edit survives a restart and reaches a second phone', async () => {
  const { server, first, second } = await createPhonesWithUnsentPump();
  server.setOffline(true);
  await first.runSync();
  await first.restartApp();
  server.setOffline(false);
  await syncInOrder(first, second);
  expect(listPrices(second)).toEqual(['Pump 900']);
});

test('items added on two phones are both kept', async () => {
  const { first, second } = await createPhonesWithUnsentPump();
  second.store.dispatch(savePriceItem(SEALER));
  await syncInOrder(first, second, first);
  expect(listPrices(first)).toEqual(['Pump 900', 'Sealer 45']);
});

test('a deletion reaches a second phone', async () => {
  const { first, second } = await createPhonesWithUnsentPump();
  await syncInOrder(first, second);
  first.store.dispatch(deletePriceItem(PUMP.id));
  await syncInOrder(first, second);
  expect(listPrices(second)).toEqual([]);
});

test('Undo restores an item whose deletion is already confirmed', async () => {
  const { first, second } = await createPhonesWithUnsentPump();
  first.store.dispatch(deletePriceItem(PUMP.id));
  await first.runSync();
  first.store.dispatch(undoLastRemoval());
  await syncInOrder(first, second);
  expect(listPrices(second)).toEqual(['Pump 900']);
});

test('a repeat after a lost reply does not overwrite a newer price', async () => {
  const { server, first, second } = await createPhonesWithUnsentPump();
  server.injectFault('PUT /pricebook', 'replyLost');
  await first.runSync();
  await first.restartApp();
  second.store.dispatch(savePriceItem({ ...PUMP, price: '950' }));
  await syncInOrder(second, first);
  expect(listPrices(first)).toEqual(['Pump 950']);
});

test.each(['PUT /pricebook', 'GET /pricebook'])('an edit during %s is kept', async (route) => {
  const { server, first } = await createPhonesWithUnsentPump();
  const request = server.holdRequest(route, 'afterCommit');
  const cycle = first.runSync();
  await request.waitUntilHeld();
  first.store.dispatch(savePriceItem({ ...PUMP, price: '950' }));
  request.release();
  await cycle;
  expect(listPrices(first)).toEqual(['Pump 950']);
});

test.each([
  'timeout',
  'serverError',
  'captivePortal',
  REJECTION,
  { status: 403, code: 'subscription_required' },
] as const)('the change stays unsent after %j', async (fault) => {
  const { server, first } = await createPhonesWithUnsentPump();
  server.injectFault('PUT /pricebook', fault);
  await first.runSync();
  expect(selectUnsentCount(first.store.getState())).toBe(1);
});

test('a rejected change is not repeated in the background', async () => {
  const { server, first } = await createPhonesWithUnsentPump();
  server.injectFault('PUT /pricebook', REJECTION);
  await syncInOrder(first, first);
  expect(selectIsPriceBookRejected(first.store.getState())).toBe(true);
  expect(countSaveRequests(first)).toBe(1);
});

test('a sync at the user’s request repeats a rejected change', async () => {
  const { server, first } = await createPhonesWithUnsentPump();
  server.injectFault('PUT /pricebook', REJECTION);
  await first.runSync();
  await first.store.dispatch(syncAccountData());
  expect(selectUnsentCount(first.store.getState())).toBe(0);
});

test('an unsent change is neither shown nor sent under another account', async () => {
  const { first } = await createPhonesWithUnsentPump();
  await first.store.dispatch(signOut());
  await first.signInAs(BEN_EMAIL);
  await first.runSync();
  expect(listPrices(first)).toEqual([]);
  expect(countSaveRequests(first)).toBe(0);
});

test('an unsent change survives the deletion of another account', async () => {
  const { first } = await createPhonesWithUnsentPump();
  await first.signInAs(BEN_EMAIL);
  await first.store.dispatch(deleteAccount());
  await first.signInAs(ANA_EMAIL);
  expect(listPrices(first)).toEqual(['Pump 900']);
});

test('deleting the account removes its prices from storage', async () => {
  const { first } = await createPhonesWithUnsentPump();
  await first.store.dispatch(deleteAccount());
  await waitForWrites();
  expect([...first.records.values()].join()).not.toContain('Pump');
});

test('an edit schedules a cycle', async () => {
  const phone = await createPhone();
  jest.useFakeTimers();
  const scheduler = startBackgroundSync(phone.store);
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  phone.store.dispatch(savePriceItem(PUMP));
  await jest.advanceTimersByTimeAsync(2 * EDIT_DELAY_MS);
  scheduler.stop();
  expect(countSaveRequests(phone)).toBe(1);
});
