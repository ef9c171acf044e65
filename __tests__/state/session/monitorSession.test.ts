import { CLOCK_TICK_INTERVAL_MS, monitorSession } from '../../../src/state/session/monitorSession';
import { selectIsOnline, selectIsPaid } from '../../../src/state/session/sessionSelectors';
import { ANA_EMAIL, createSignedInPhone } from './createTestPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createMonitoredPhone() {
  const phone = await createSignedInPhone();
  phone.store.dispatch(monitorSession());
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

test('follows the network status', async () => {
  const { store, network } = await createMonitoredPhone();
  network.setOnline(false);
  expect(selectIsOnline(store.getState())).toBe(false);
});

test('closes the gate when the trial ends offline', async () => {
  const { store, server, advanceDays } = await createMonitoredPhone();
  server.setOffline(true);
  advanceDays(14);
  await jest.advanceTimersByTimeAsync(CLOCK_TICK_INTERVAL_MS);
  expect(selectIsPaid(store.getState())).toBe(false);
});

test('keeps the gate open when the clock jumps forward online', async () => {
  const { store, setDeviceOffsetDays } = await createMonitoredPhone();
  setDeviceOffsetDays(30);
  await jest.advanceTimersByTimeAsync(CLOCK_TICK_INTERVAL_MS);
  expect(selectIsPaid(store.getState())).toBe(true);
});

test('repeats a failed check at the next tick', async () => {
  const { store, server, network } = await createMonitoredPhone();
  server.setAccountState(ANA_EMAIL, 'expired');
  server.injectFault('GET /account', 'serverError');
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(CLOCK_TICK_INTERVAL_MS);
  expect(selectIsPaid(store.getState())).toBe(false);
});
