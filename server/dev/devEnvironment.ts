import { DEFAULT_DATABASE_URL } from './databaseUrl.js';

/** The default of each variable under `npm run dev` and in tests. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  SESSION_SECRET: 'development-only-session-token-secret',
  GOOGLE_ID_HMAC_SECRET: 'development-only-google-id-hmac-secret',
  GOOGLE_CLIENT_IDS: 'development-client-id',
  OPEN_METEO_API_KEY: 'development-api-key',
  // Parallel end-to-end tests all connect from the loopback address.
  SIGN_IN_LIMIT_PER_MINUTE: '10000',
  PROVIDER_LIMIT_PER_MINUTE: '10000',
  PLACE_LIMIT_PER_MINUTE: '10000',
};
