import type { Config } from '../config.js';
import { createGoogleTokenVerifier } from './createGoogleTokenVerifier.js';
import { createOpenAiReader } from './createOpenAiReader.js';
import { createOpenMeteoProvider } from './createOpenMeteoProvider.js';
import { createUsgsProvider } from './createUsgsProvider.js';
import type { Providers } from './providers.js';

/** The providers of the release entry. */
export function createProviders(config: Config): Providers {
  const { openAiApiKey } = config;
  return {
    googleTokenVerifier: createGoogleTokenVerifier(config),
    receiptVerifier: null,
    weatherProvider: createOpenMeteoProvider(config),
    seismicProvider: createUsgsProvider(config),
    descriptionReader: openAiApiKey ? createOpenAiReader({ ...config, openAiApiKey }) : null,
  };
}
