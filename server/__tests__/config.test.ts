import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/quarteryard';
const REQUIRED_VARIABLES = {
  DATABASE_URL,
  SESSION_SECRET: 's'.repeat(32),
  GOOGLE_ID_HMAC_SECRET: 'h'.repeat(32),
  GOOGLE_CLIENT_IDS: 'web-client, second-client',
  OPEN_METEO_API_KEY: 'weather-key',
};

it('has a default for each optional variable', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    databaseUrl: DATABASE_URL,
    host: '0.0.0.0',
    port: 4000,
    logLevel: 'info',
    sessionSecret: REQUIRED_VARIABLES.SESSION_SECRET,
    googleIdHmacSecret: REQUIRED_VARIABLES.GOOGLE_ID_HMAC_SECRET,
    googleClientIds: ['web-client', 'second-client'],
    googleKeySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    openMeteoApiKey: 'weather-key',
    openMeteoUrl: 'https://customer-api.open-meteo.com/v1/forecast',
    usgsUrl: 'https://earthquake.usgs.gov/ws/building-codes/asce7-22/calculate',
    openAiApiKey: null,
    openAiUrl: 'https://api.openai.com/v1',
    openAiTranscriptionModel: 'gpt-transcribe',
    openAiExtractionModel: 'gpt-6-luna',
    trustedProxyCount: 0,
    signInLimitPerMinute: 30,
    purchaseLimitPerMinute: 10,
    providerLimitPerMinute: 30,
    placeLimitPerMinute: 240,
  });
});

it('reads PORT as a number', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '8080' }).port).toBe(8080);
});

it.each(['', 'http', '-1', '80.5', '65536'])('rejects PORT "%s"', (PORT) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, PORT })).toThrow('PORT');
});

it.each(Object.keys(REQUIRED_VARIABLES))('rejects a missing %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

it('rejects a secret under 32 characters', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, SESSION_SECRET: 's'.repeat(31) })).toThrow(
    'SESSION_SECRET',
  );
});

it('rejects another protocol without repeating the URL', () => {
  expect(() =>
    parseConfig({
      ...REQUIRED_VARIABLES,
      DATABASE_URL: 'mysql://user:secret@127.0.0.1/quarteryard',
    }),
  ).toThrow(new Error('Invalid configuration. DATABASE_URL: expected a postgres:// URL'));
});
