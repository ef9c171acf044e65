import type { Config } from '../config.js';
import { createGoogleTokenVerifier } from './createGoogleTokenVerifier.js';
import type { Providers } from './providers.js';

/** The providers of the release entry. */
export function createProviders(config: Config): Providers {
  return { googleTokenVerifier: createGoogleTokenVerifier(config), receiptVerifier: null };
}
