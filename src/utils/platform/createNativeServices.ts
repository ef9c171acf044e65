import { createServerBilling } from '../api/billing';
import type { BuildConfiguration } from './buildConfiguration';
import { captureNativeView } from './captureNativeView';
import { createHttp } from './createHttp';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';
import { createNativeCrashReporter } from './createNativeCrashReporter';
import { createNativeDocumentPicker } from './createNativeDocumentPicker';
import { createNativeFileStore } from './createNativeFileStore';
import { createNativeGeolocation } from './createNativeGeolocation';
import { createNativeGoogleSignIn } from './createNativeGoogleSignIn';
import { createNativeHaptics } from './createNativeHaptics';
import { createNativeImagePicker } from './createNativeImagePicker';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativeShare } from './createNativeShare';
import { createNativeSiteMap } from './createNativeSiteMap';
import { createNativeStorage } from './createNativeStorage';
import { createNativeTokenStore } from './createNativeTokenStore';
import { generateNativeId } from './generateNativeId';
import { NativeDatePicker } from './NativeDatePicker';
import type { Services } from './services';

export function createNativeServices(buildConfiguration: BuildConfiguration): Services {
  const crashReporter = createNativeCrashReporter(buildConfiguration.bugsnagApiKey);
  const fileStore = createNativeFileStore();
  return {
    configuration: { textScale: 1 },
    storage: createNativeStorage(),
    tokenStore: createNativeTokenStore(),
    http: createHttp(buildConfiguration.apiUrl),
    network: createNativeNetwork(),
    googleSignIn: createNativeGoogleSignIn(buildConfiguration, crashReporter),
    createBilling: createServerBilling,
    crashReporter,
    haptics: createNativeHaptics(),
    clock: { getTimeMs: () => Date.now() },
    geolocation: createNativeGeolocation(),
    fileStore,
    share: createNativeShare(crashReporter),
    imagePicker: createNativeImagePicker(),
    documentPicker: createNativeDocumentPicker(),
    audioRecorder: createNativeAudioRecorder(fileStore, crashReporter),
    captureView: captureNativeView,
    SiteMap: createNativeSiteMap(buildConfiguration.googleMapsAndroidApiKey),
    DatePicker: NativeDatePicker,
    generateId: generateNativeId,
  };
}
