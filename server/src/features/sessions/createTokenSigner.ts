import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

interface SessionClaims {
  sessionId: string;
  userId: string;
  expiresAt: Date;
}

export interface TokenSigner {
  signToken(claims: SessionClaims): Promise<string>;
  /** Resolves to the session ID, or to null if `token` is invalid or expired at `now`. */
  verifyToken(token: string, now: Date): Promise<string | null>;
}

export function createTokenSigner(secret: string): TokenSigner {
  // Given the secret's bytes, jose would import the key again on every call.
  const keyPromise = subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    async signToken({ sessionId, userId, expiresAt }) {
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setExpirationTime(expiresAt)
        .sign(await keyPromise);
    },
    async verifyToken(token, now) {
      try {
        const { payload } = await jwtVerify<{ sid: string }>(token, await keyPromise, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sid', 'exp'],
          currentDate: now,
        });
        return payload.sid;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },
  };
}
