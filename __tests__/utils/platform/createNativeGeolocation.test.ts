import { NativeModules } from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { createNativeGeolocation } = jest.requireActual(
  '../../../src/utils/platform/createNativeGeolocation',
);

it('returns the coordinates of the position', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 43.6, longitude: -116.2 } }),
  );
  expect(await createNativeGeolocation().getPosition()).toEqual({
    status: 'located',
    lat: 43.6,
    lon: -116.2,
  });
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timedOut'],
  [4, 'unavailable'],
])('maps error code %i to %s', async (code, status) => {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code }),
  );
  expect(await createNativeGeolocation().getPosition()).toEqual({ status });
});

it('configures foreground access only', () => {
  createNativeGeolocation();
  expect(nativeModule.setConfiguration).toHaveBeenLastCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});
