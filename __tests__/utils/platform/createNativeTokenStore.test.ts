import { NativeModules } from 'react-native';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeModule;
const tokenStore = jest
  .requireActual('../../../src/utils/platform/createNativeTokenStore')
  .createNativeTokenStore();

it('returns the stored token', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue({ password: 'token' });
  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null when the keychain has no item', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await tokenStore.getToken()).toBeNull();
});

it('rejects when the keychain denies access', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValue(new Error('Access denied.'));
  await expect(tokenStore.getToken()).rejects.toThrow('Access denied.');
});

it('stores the token for this device only', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue({ storage: 'keychain' });
  await tokenStore.setToken('token');
  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    'session',
    'token',
  );
});

it('rejects when the keychain does not store the token', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(tokenStore.setToken('token')).rejects.toThrow('did not store');
});

it('clears the session item', async () => {
  await tokenStore.clearToken();
  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'com.quarteryard.app.session',
  });
});

it('rejects when the keychain does not clear the item', async () => {
  nativeModule.resetGenericPasswordForOptions.mockRejectedValue(new Error('Keychain is locked.'));
  await expect(tokenStore.clearToken()).rejects.toThrow('Keychain is locked.');
});
