import { randomUUID } from 'node:crypto';
import { addDays } from '../src/addDays.js';
import type { Clock } from '../src/dependencies.js';
import type { Providers } from '../src/providers/providers.js';
import { createFakeDescriptionReader } from './createFakeDescriptionReader.js';
import { createFakeWeatherProvider } from './createFakeWeatherProvider.js';
import { loadFakeSite } from './fakeSites.js';

const ID_TOKEN_PATTERN = /^dev:(\S{1,64}@\S{1,255})$/;
const VALID_RECEIPT = 'dev:pro';

export const SUBSCRIPTION_DURATION_DAYS = 30;

/** The ID token `dev:<email>` signs in. Each use of the receipt `dev:pro` is a new purchase. */
export function createFakeProviders(clock: Clock): Providers {
  return {
    googleTokenVerifier: {
      verifyIdToken(idToken) {
        const email = ID_TOKEN_PATTERN.exec(idToken)?.[1];
        return Promise.resolve(email ? { googleId: idToken, email } : null);
      },
    },
    receiptVerifier: {
      verifyReceipt(receipt) {
        const expiresAt = addDays(clock.getNow(), SUBSCRIPTION_DURATION_DAYS);
        return Promise.resolve(receipt === VALID_RECEIPT ? { id: randomUUID(), expiresAt } : null);
      },
    },
    weatherProvider: createFakeWeatherProvider(clock),
    seismicProvider: {
      fetchCategory: async (coordinates) => (await loadFakeSite(coordinates)).category,
    },
    descriptionReader: createFakeDescriptionReader(),
  };
}
