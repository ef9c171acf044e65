import axios, { AxiosError } from 'axios';
import { createAudioRecorderFake } from '../../dev/fakes/createAudioRecorderFake';
import { createBillingFake } from '../../dev/fakes/createBillingFake';
import { createGeolocationFake } from '../../dev/fakes/createGeolocationFake';
import { createGoogleSignInFake } from '../../dev/fakes/createGoogleSignInFake';
import { createMemoryFileStore } from '../../dev/fakes/createMemoryFileStore';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createMemoryTokenStore } from '../../dev/fakes/createMemoryTokenStore';
import { createNetworkFake } from '../../dev/fakes/createNetworkFake';
import type { Services } from '../../src/utils/platform/services';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

let idCount = 0;

/** Returns a valid UUID that is unique within the test file, also across simulated restarts. */
function generateSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function createUnreachableHttp() {
  return axios.create({
    adapter: (config) =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  });
}

/** The API is unreachable unless `overrides` has an `http`. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    configuration: { textScale: 1 },
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    http: createUnreachableHttp(),
    network: createNetworkFake(),
    googleSignIn: createGoogleSignInFake(),
    createBilling: createBillingFake,
    crashReporter: { reportError: jest.fn() },
    haptics: { playCue: jest.fn() },
    clock: { getTimeMs: () => Date.UTC(2027, 9, 6, 12) },
    geolocation: createGeolocationFake(),
    fileStore: createMemoryFileStore(),
    share: {
      shareFile: jest.fn().mockResolvedValue({ status: 'shared' }),
      shareText: jest.fn().mockResolvedValue({ status: 'shared' }),
      removeSharedFile: jest.fn().mockResolvedValue(undefined),
    },
    imagePicker: { pickImage: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    documentPicker: { pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    audioRecorder: createAudioRecorderFake(),
    captureView: jest.fn().mockResolvedValue(PNG_SIGNATURE),
    SiteMap: () => null,
    DatePicker: () => null,
    generateId: generateSequentialId,
    ...overrides,
  };
}
