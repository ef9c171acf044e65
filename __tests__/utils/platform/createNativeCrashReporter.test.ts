import { readFileSync } from 'node:fs';
import { AxiosError } from 'axios';

const API_KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE_TEXT = 'Alder St. ranch, crew@example.com, Bearer secret-token';
const PRIVATE_PATTERN = /Alder|crew@example|secret-token/;

/** Loads a fresh copy of Bugsnag's JavaScript over a fake native client. */
function loadAdapter() {
  jest.resetModules();
  const nativeClient = {
    configure: jest.fn(() => ({
      apiKey: API_KEY,
      releaseStage: 'production',
      enabledBreadcrumbTypes: [],
    })),
    getPayloadInfo: () => ({
      threads: [],
      breadcrumbs: [
        { message: PRIVATE_TEXT, type: 'log', metadata: {}, timestamp: '2027-10-06T12:00:00Z' },
      ],
      app: {},
      device: {},
      deviceMetadata: { batteryLevel: 0.5 },
    }),
    leaveBreadcrumb: jest.fn(),
    resumeSessionOnStartup: jest.fn(),
    dispatch: jest.fn(),
  };
  jest.requireMock('react-native').NativeModules.BugsnagReactNative = nativeClient;
  const { createNativeCrashReporter } = jest.requireActual(
    '../../../src/utils/platform/createNativeCrashReporter',
  );
  return { nativeClient, createNativeCrashReporter };
}

function getReport(error: unknown) {
  const { nativeClient, createNativeCrashReporter } = loadAdapter();
  createNativeCrashReporter(API_KEY).reportError(error);
  expect(nativeClient.dispatch).toHaveBeenCalledTimes(1);
  return nativeClient.dispatch.mock.calls[0][0];
}

function createRequestError() {
  const config = { data: PRIVATE_TEXT, headers: { Authorization: 'Bearer secret-token' } };
  return new AxiosError('Network Error', 'ERR_NETWORK', config as AxiosError['config']);
}

jest.mock('react-native', () => {
  const NativeModules: Record<string, unknown> = {};
  return {
    NativeModules,
    Platform: { OS: 'android' },
    DeviceEventEmitter: { addListener: jest.fn() },
    TurboModuleRegistry: { get: (name: string) => NativeModules[name] },
  };
});

const originalConsole = { ...console };

beforeEach(() => {
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    ErrorUtils: { getGlobalHandler: jest.fn(), setGlobalHandler: jest.fn() },
  });
  Object.assign(console, { debug: jest.fn(), log: jest.fn(), warn: jest.fn() });
});
afterEach(() => Object.assign(console, originalConsole));

it('reports the error class and the stack', () => {
  const [error] = getReport(new RangeError('Out of range.')).errors;
  expect(error.errorClass).toBe('RangeError');
  expect(error.stacktrace[0].file).toContain('createNativeCrashReporter.test');
});

it('keeps the device metadata', () => {
  expect(getReport(new Error('Failed.')).metadata.device).toEqual({ batteryLevel: 0.5 });
});

it.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a message line that resembles a frame', new Error('Notes:\n at Alder gate 7:30')],
  ['a cause', new Error('Failed.', { cause: new Error(PRIVATE_TEXT) })],
  ['a cause that is not an Error', new Error('Failed.', { cause: { job: PRIVATE_TEXT } })],
  ['a request', createRequestError()],
  ['a thrown job', { name: PRIVATE_TEXT, message: PRIVATE_TEXT }],
])('reports no private text from %s', (_title, error) => {
  expect(JSON.stringify(getReport(error))).not.toMatch(PRIVATE_PATTERN);
});

it('redacts an unhandled error', () => {
  const { nativeClient, createNativeCrashReporter } = loadAdapter();
  createNativeCrashReporter(API_KEY);
  const [[handleError]] = jest.mocked(ErrorUtils.setGlobalHandler).mock.calls;

  handleError(new Error(PRIVATE_TEXT), true);

  expect(nativeClient.dispatch.mock.calls[0][0].errors[0].errorMessage).toBe('[REDACTED]');
});

it('leaves no console breadcrumb in the native client', () => {
  const { nativeClient, createNativeCrashReporter } = loadAdapter();
  createNativeCrashReporter(API_KEY);
  console.log(PRIVATE_TEXT);
  expect(JSON.stringify(nativeClient.leaveBreadcrumb.mock.calls)).not.toMatch(PRIVATE_PATTERN);
});

it.each([
  ['android/app/src/main/java/com/quarteryard/app/MainApplication.kt', 'emptySet()'],
  ['ios/Quarteryard/AppDelegate.swift', '[]'],
])('disables automatic breadcrumbs in %s', (sourcePath, emptySet) => {
  expect(readFileSync(sourcePath, 'utf8')).toContain(`enabledBreadcrumbTypes = ${emptySet}`);
});

it('does not start Bugsnag without an API key', () => {
  const { nativeClient, createNativeCrashReporter } = loadAdapter();
  createNativeCrashReporter('').reportError(new Error('Failed.'));
  expect(nativeClient.configure).not.toHaveBeenCalled();
});

it('does not throw when the native client is not started', () => {
  const { nativeClient, createNativeCrashReporter } = loadAdapter();
  nativeClient.configure.mockImplementation(() => {
    throw new Error('Failed to initialise the Bugsnag Cocoa client.');
  });
  expect(() => createNativeCrashReporter(API_KEY).reportError(new Error('Failed.'))).not.toThrow();
});
