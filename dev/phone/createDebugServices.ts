import { Platform } from 'react-native';
import Config from 'react-native-config';
import { readBuildConfiguration } from '../../src/utils/platform/buildConfiguration';
import { createNativeServices } from '../../src/utils/platform/createNativeServices';
import type { Services } from '../../src/utils/platform/services';
import { BILLING_FAULTS, createBillingFake } from '../fakes/createBillingFake';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import { createGoogleSignInFake, DEFAULT_EMAIL } from '../fakes/createGoogleSignInFake';
import { createNetworkFake } from '../fakes/createNetworkFake';
import { rejectRequestsWhileOffline } from '../fakes/rejectRequestsWhileOffline';
import { addAccountStateMenuItems, addAiMenuItems, addCyclingMenuItem } from './devMenu';

/** The Android emulator reaches the computer's loopback interface at 10.0.2.2. */
const LOCAL_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:4000' : 'http://localhost:4000';

/** Returns the real adapters with fake sign-in and billing, and adds their dev menu items. */
export function createDebugServices(): Services {
  const nativeServices = createNativeServices({
    ...readBuildConfiguration(),
    apiUrl: Config.DEV_API_URL || LOCAL_API_URL,
  });

  const network = createNetworkFake();
  let isDeviceOnline = true;
  const getNetworkMode = addCyclingMenuItem('Network', ['device', 'offline'], updateNetwork);
  function updateNetwork(): void {
    network.setOnline(isDeviceOnline && getNetworkMode() === 'device');
  }
  nativeServices.network.subscribe((isOnline) => {
    isDeviceOnline = isOnline;
    updateNetwork();
  });
  rejectRequestsWhileOffline(nativeServices.http, network.isOnline);

  const getEmail = addCyclingMenuItem('Sign-in email', [DEFAULT_EMAIL, 'foreman@example.com']);
  const getBillingFault = addCyclingMenuItem('Billing fault', BILLING_FAULTS);
  const getStorageFault = addCyclingMenuItem('Storage fault', ['none', 'failWrite']);
  const getMicrophoneMode = addCyclingMenuItem('Microphone', ['device', 'denied', 'failed']);
  addAccountStateMenuItems(nativeServices);
  addAiMenuItems(nativeServices);

  return {
    ...nativeServices,
    storage: createFaultyStorage(nativeServices.storage, getStorageFault),
    network,
    audioRecorder: {
      ...nativeServices.audioRecorder,
      async startRecording(onProgress) {
        const mode = getMicrophoneMode();
        if (mode !== 'device') return { status: mode };
        return nativeServices.audioRecorder.startRecording(onProgress);
      },
    },
    googleSignIn: createGoogleSignInFake(getEmail),
    createBilling: (api) => createBillingFake(api, getBillingFault),
  };
}
