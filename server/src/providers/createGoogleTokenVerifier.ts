import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.js';
import { createTextSchema } from '../database/createTextSchema.js';
import type { GoogleTokenVerifier } from './providers.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEY_SET_TIMEOUT_MS = 5_000;

/** The errors that the token causes. Any other error is a failure to load the key set. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: createTextSchema(255).min(1),
  email: createTextSchema(320).min(1),
  email_verified: z.literal(true),
});

export function createGoogleTokenVerifier(
  config: Pick<Config, 'googleClientIds' | 'googleKeySetUrl'>,
): GoogleTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(config.googleKeySetUrl), {
    timeoutDuration: KEY_SET_TIMEOUT_MS,
  });
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: ISSUERS,
          audience: config.googleClientIds,
          requiredClaims: ['sub', 'exp', 'iat'],
        });
        const { data: claims } = claimsSchema.safeParse(payload);
        return claims ? { googleId: claims.sub, email: claims.email } : null;
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
          return null;
        }
        throw error;
      }
    },
  };
}
