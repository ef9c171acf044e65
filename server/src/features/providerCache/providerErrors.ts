import { ApiError } from '../../http/apiError.js';

export const PROVIDER_ERRORS = {
  429: 'rate_limited: the IP address has caused too many provider calls, and nothing is cached.',
  502: 'provider_unavailable: the provider failed, and nothing usable is cached.',
};

/** The provider's own status is never forwarded: the app acts on 401 and 403. */
export function createProviderError(providerName: string): ApiError {
  return new ApiError(502, {
    code: 'provider_unavailable',
    message: `The ${providerName} provider is unavailable.`,
  });
}
