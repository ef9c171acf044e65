import Config from 'react-native-config';

/** The values of `.env` at build time. `.env.example` documents each. An unset value is ''. */
export interface BuildConfiguration {
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
  googleIosUrlScheme: string;
  googleMapsAndroidApiKey: string;
  bugsnagApiKey: string;
}

/** Throws unless API_URL is HTTPS, because each request carries the session token. */
export function readReleaseConfiguration(): BuildConfiguration {
  const configuration = readBuildConfiguration();
  if (!/^https:\/\/[^/\s]/.test(configuration.apiUrl)) {
    throw new Error(`API_URL in .env must be an https:// URL. Received "${configuration.apiUrl}".`);
  }
  return configuration;
}

export function readBuildConfiguration(): BuildConfiguration {
  return {
    apiUrl: Config.API_URL ?? '',
    googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID ?? '',
    googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID ?? '',
    googleIosUrlScheme: Config.GOOGLE_IOS_URL_SCHEME ?? '',
    googleMapsAndroidApiKey: Config.GOOGLE_MAPS_ANDROID_API_KEY ?? '',
    bugsnagApiKey: Config.BUGSNAG_API_KEY ?? '',
  };
}
