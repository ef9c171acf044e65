import {
  GoogleSignin,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { BuildConfiguration } from './buildConfiguration';
import type { CrashReporter, GoogleSignIn, GoogleSignInResult } from './services';

type GoogleConfiguration = Pick<
  BuildConfiguration,
  'googleWebClientId' | 'googleIosClientId' | 'googleIosUrlScheme'
>;

function isConfigured(configuration: GoogleConfiguration): boolean {
  const { googleWebClientId, googleIosClientId, googleIosUrlScheme } = configuration;
  if (googleWebClientId === '') return false;
  if (Platform.OS !== 'ios') return true;
  // Without the reversed client ID as a URL scheme, Google's SDK terminates a release build.
  const expectedUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return googleIosClientId !== '' && googleIosUrlScheme === expectedUrlScheme;
}

async function requestIdToken(crashReporter: CrashReporter): Promise<GoogleSignInResult> {
  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return { status: 'cancelled' };
    const { idToken } = response.data;
    if (idToken === null) throw new Error('Google returned no idToken for GOOGLE_WEB_CLIENT_ID.');
    return { status: 'signedIn', idToken };
  } catch (error) {
    const code = isErrorWithCode(error) ? error.code : undefined;
    // The request that is already in progress delivers the result.
    if (code === statusCodes.IN_PROGRESS) return { status: 'cancelled' };
    if (code !== statusCodes.PLAY_SERVICES_NOT_AVAILABLE) crashReporter.reportError(error);
    return { status: 'unavailable' };
  }
}

export function createNativeGoogleSignIn(
  configuration: GoogleConfiguration,
  crashReporter: CrashReporter,
): GoogleSignIn {
  if (!isConfigured(configuration)) {
    return {
      requestIdToken: async () => ({ status: 'unavailable' }),
      signOut: async () => undefined,
    };
  }

  GoogleSignin.configure({
    webClientId: configuration.googleWebClientId,
    iosClientId: configuration.googleIosClientId,
  });
  return {
    requestIdToken: () => requestIdToken(crashReporter),
    signOut: async () => {
      await GoogleSignin.signOut().catch((error: unknown) => crashReporter.reportError(error));
    },
  };
}
