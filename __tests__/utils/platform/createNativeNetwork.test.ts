import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: () => new Promise(() => {}),
};
const { createNativeNetwork } = jest.requireActual(
  '../../../src/utils/platform/createNativeNetwork',
);

function emitConnection(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

function recordStatuses(network = createNativeNetwork()) {
  const statuses: boolean[] = [];
  const unsubscribe = network.subscribe((isOnline: boolean) => statuses.push(isOnline));
  return { statuses, unsubscribe };
}

it('reports online before the first native state', () => {
  expect(recordStatuses().statuses).toEqual([true]);
});

it('reports a known offline state first', () => {
  const network = createNativeNetwork();
  emitConnection(false);
  expect(recordStatuses(network).statuses).toEqual([false]);
});

it('reports each change once', () => {
  const { statuses } = recordStatuses();
  [true, false, false, true].forEach(emitConnection);
  expect(statuses).toEqual([true, false, true]);
});

it('treats an unknown state as online', () => {
  const { statuses } = recordStatuses();
  [false, null].forEach(emitConnection);
  expect(statuses).toEqual([true, false, true]);
});

it('reports nothing after unsubscribe', () => {
  const { statuses, unsubscribe } = recordStatuses();
  unsubscribe();
  emitConnection(false);
  expect(statuses).toEqual([true]);
});
