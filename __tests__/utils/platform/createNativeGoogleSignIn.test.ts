import { NativeModules, Platform } from 'react-native';

const nativeModule = {
  getConstants: () => ({
    SIGN_IN_CANCELLED: '12501',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  }),
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
NativeModules.RNGoogleSignin = nativeModule;
const { createNativeGoogleSignIn } = jest.requireActual(
  '../../../src/utils/platform/createNativeGoogleSignIn',
);

const CONFIGURATION = {
  googleWebClientId: '1-web.apps.googleusercontent.com',
  googleIosClientId: '1-ios.apps.googleusercontent.com',
  googleIosUrlScheme: 'com.googleusercontent.apps.1-ios',
};
const crashReporter = { reportError: jest.fn() };

function createAdapter(overrides = {}) {
  return createNativeGoogleSignIn({ ...CONFIGURATION, ...overrides }, crashReporter);
}

function createNativeError(code: string) {
  return Object.assign(new Error('The native call failed.'), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  nativeModule.signIn.mockResolvedValue({ idToken: 'id-token' });
});

it('returns the ID token', async () => {
  expect(await createAdapter().requestIdToken()).toEqual({
    status: 'signedIn',
    idToken: 'id-token',
  });
});

it.each([
  ['a cancelled sheet', '12501', 'cancelled', 0],
  ['a request in progress', 'ASYNC_OP_IN_PROGRESS', 'cancelled', 0],
  ['DEVELOPER_ERROR', '10', 'unavailable', 1],
])('maps %s', async (_title, code, expectedStatus, expectedReportCount) => {
  nativeModule.signIn.mockRejectedValue(createNativeError(code));
  expect(await createAdapter().requestIdToken()).toEqual({ status: expectedStatus });
  expect(crashReporter.reportError).toHaveBeenCalledTimes(expectedReportCount);
});

it('is unavailable when Google returns no ID token', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: null });
  expect(await createAdapter().requestIdToken()).toEqual({ status: 'unavailable' });
});

it('is unavailable without Play Services', async () => {
  Platform.OS = 'android';
  nativeModule.playServicesAvailable.mockRejectedValue(
    createNativeError('PLAY_SERVICES_NOT_AVAILABLE'),
  );
  expect(await createAdapter().requestIdToken()).toEqual({ status: 'unavailable' });
});

it.each(Object.keys(CONFIGURATION))('does not call the iOS SDK without %s', async (key) => {
  expect(await createAdapter({ [key]: '' }).requestIdToken()).toEqual({ status: 'unavailable' });
  expect(nativeModule.configure).not.toHaveBeenCalled();
});

it('needs no iOS client on Android', async () => {
  Platform.OS = 'android';
  const adapter = createAdapter({ googleIosClientId: '', googleIosUrlScheme: '' });
  expect(await adapter.requestIdToken()).toMatchObject({ status: 'signedIn' });
});

it('resolves signOut when the SDK rejects', async () => {
  nativeModule.signOut.mockRejectedValue(createNativeError('8'));
  await expect(createAdapter().signOut()).resolves.toBeUndefined();
});
