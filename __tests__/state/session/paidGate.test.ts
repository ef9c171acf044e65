import { updateClock } from '../../../src/state/session/callApi';
import { checkSession } from '../../../src/state/session/checkSession';
import {
  selectIsPaid,
  selectIsTrialEnding,
  selectSubscription,
} from '../../../src/state/session/sessionSelectors';
import { ANA_EMAIL, createSignedInPhone, createTestPhone } from './createTestPhone';

test('is closed while signed out', () => {
  expect(selectIsPaid(createTestPhone().store.getState())).toBe(false);
});

test.each([
  ['free', 'trialAvailable', false],
  ['trial', 'trial', true],
  ['pro', 'pro', true],
  ['expired', 'expired', false],
] as const)('a %s account has the status %s and isPaid %s', async (state, status, isPaid) => {
  const { store } = await createSignedInPhone(state);
  expect(selectSubscription(store.getState()).status).toBe(status);
  expect(selectIsPaid(store.getState())).toBe(isPaid);
});

test.each([
  [13.99, true],
  [14, false],
])('after %d days of a trial without the server, isPaid is %s', async (dayCount, isPaid) => {
  const { store, advanceDays } = await createSignedInPhone();
  advanceDays(dayCount);
  store.dispatch(updateClock());
  expect(selectIsPaid(store.getState())).toBe(isPaid);
});

test.each([
  [10.99, false],
  [11, true],
  [14, false],
])('after %d days of a trial, isTrialEnding is %s', async (dayCount, isEnding) => {
  const { store, advanceDays } = await createSignedInPhone();
  advanceDays(dayCount);
  store.dispatch(updateClock());
  expect(selectIsTrialEnding(store.getState())).toBe(isEnding);
});

test.each([-400, 400])('a device clock off by %d days leaves 14 trial days', async (dayCount) => {
  const { store, setDeviceOffsetDays, signInAs } = createTestPhone();
  setDeviceOffsetDays(dayCount);
  await signInAs(ANA_EMAIL, 'trial');
  store.dispatch(updateClock());
  expect(selectSubscription(store.getState()).daysLeft).toBe(14);
});

test('keeps counting down after the clock is set back', async () => {
  const { store, advanceDays, setDeviceOffsetDays } = await createSignedInPhone();
  advanceDays(10);
  store.dispatch(updateClock());
  setDeviceOffsetDays(-100);
  store.dispatch(updateClock());
  advanceDays(3);
  store.dispatch(updateClock());
  expect(selectSubscription(store.getState()).daysLeft).toBe(1);
});

test('stays closed when the clock is set back between two launches', async () => {
  const { store, advanceDays, setDeviceOffsetDays, restartApp } = await createSignedInPhone();
  advanceDays(15);
  store.dispatch(updateClock());
  setDeviceOffsetDays(-15);
  const nextStore = await restartApp();
  nextStore.dispatch(updateClock());
  expect(selectSubscription(nextStore.getState()).status).toBe('expired');
});

test('counts the time between two launches', async () => {
  const { advanceDays, restartApp } = await createSignedInPhone();
  advanceDays(5);
  const nextStore = await restartApp();
  nextStore.dispatch(updateClock());
  expect(selectSubscription(nextStore.getState()).daysLeft).toBe(9);
});

test('reopens when the server corrects a clock that jumped forward', async () => {
  const { store, setDeviceOffsetDays } = await createSignedInPhone();
  setDeviceOffsetDays(400);
  await store.dispatch(checkSession());
  expect(selectSubscription(store.getState()).daysLeft).toBe(14);
});
