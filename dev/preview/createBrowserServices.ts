import { v4 as generateUuid } from 'uuid';
import { createHttp } from '../../src/utils/platform/createHttp';
import type { Services } from '../../src/utils/platform/services';
import { createAudioRecorderFake } from '../fakes/createAudioRecorderFake';
import { createBillingFake } from '../fakes/createBillingFake';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import { createGeolocationFake } from '../fakes/createGeolocationFake';
import { createGoogleSignInFake } from '../fakes/createGoogleSignInFake';
import { createNetworkFake } from '../fakes/createNetworkFake';
import { rejectRequestsWhileOffline } from '../fakes/rejectRequestsWhileOffline';
import { browserFileStore } from './browserFileStore';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { browserShare } from './browserShare';
import { BrowserSiteMap } from './BrowserSiteMap';
import { browserStorage, browserTokenStore } from './browserStorage';
import { captureBrowserView } from './captureBrowserView';
import {
  getBillingFault,
  getGeolocationOutcome,
  getMicrophoneResult,
  getNetworkStatus,
  getSignInEmail,
  getSignInOutcome,
  getStorageFault,
  getTextScale,
} from './devControls';
import { FaultyDatePicker } from './FaultyDatePicker';
import { NETWORK_CHANGE_EVENT } from './storageKeys';

const API_URL: string = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:4000';

export function createBrowserServices(): Services {
  const network = createNetworkFake(getNetworkStatus() === 'online');
  addEventListener(NETWORK_CHANGE_EVENT, () => network.setOnline(getNetworkStatus() === 'online'));
  const http = createHttp(API_URL);
  rejectRequestsWhileOffline(http, network.isOnline);

  return {
    configuration: { textScale: getTextScale() },
    storage: createFaultyStorage(browserStorage, getStorageFault),
    tokenStore: browserTokenStore,
    http,
    network,
    googleSignIn: createGoogleSignInFake(getSignInEmail, getSignInOutcome),
    createBilling: (api) => createBillingFake(api, getBillingFault),
    crashReporter: { reportError: (error) => console.error('Crash report:', error) },
    haptics: { playCue: (cue) => console.debug(`Haptic cue: ${cue}`) },
    clock: { getTimeMs: () => Date.now() },
    geolocation: createGeolocationFake(getGeolocationOutcome),
    fileStore: browserFileStore,
    share: browserShare,
    imagePicker: browserImagePicker,
    documentPicker: browserDocumentPicker,
    audioRecorder: createAudioRecorderFake(getMicrophoneResult),
    captureView: captureBrowserView,
    SiteMap: BrowserSiteMap,
    DatePicker: FaultyDatePicker,
    generateId: () => generateUuid(),
  };
}
