import type { Config } from '../config.js';
import { createGoogleTokenVerifier } from './createGoogleTokenVerifier.js';
import { createOpenMeteoProvider } from './createOpenMeteoProvider.js';
import { createUsgsProvider } from './createUsgsProvider.js';
import type { Providers } from './providers.js';

/** The providers of the release entry. */
export function createProviders(config: Config): Providers {
  return {
    googleTokenVerifier: createGoogleTokenVerifier(config),
    receiptVerifier: null,
    weatherProvider: createOpenMeteoProvider(config),
    seismicProvider: createUsgsProvider(config),
  };
}
