import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import type { GoogleIdentity, GoogleTokenVerifier } from '../../providers/providers.js';
import { createUnauthenticatedError } from './authenticationErrors.js';
import { sessionSchema, signInRequestSchema } from './schemas.js';
import {
  createSession,
  deleteExpiredSessions,
  deleteSession,
  extendSession,
} from './sessionQueries.js';

async function requireGoogleIdentity(
  verifier: GoogleTokenVerifier,
  idToken: string,
): Promise<GoogleIdentity> {
  const identity = await verifier.verifyIdToken(idToken).catch((cause: unknown) => {
    throw new ApiError(
      503,
      { code: 'sign_in_unavailable', message: "Google's key set is unavailable." },
      { cause },
    );
  });
  if (!identity) {
    throw createUnauthenticatedError('idToken is not a valid Google ID token.');
  }
  return identity;
}

const signInWithGoogleRoute = defineRoute({
  operationId: 'signInWithGoogle',
  method: 'post',
  path: '/auth/google',
  access: 'public',
  request: { body: signInRequestSchema },
  response: { status: 200, description: 'A new session.', schema: sessionSchema },
  errors: {
    401: 'unauthenticated: the ID token is invalid, or its email address is not verified.',
    429: 'rate_limited: too many sign-ins from this IP address.',
    503: "sign_in_unavailable: Google's key set is unavailable.",
  },
  async handleRequest({ body, ipAddress }, dependencies) {
    const { rateLimiters, providers } = dependencies;
    await rateLimiters.signIn.countRequest(ipAddress);
    const identity = await requireGoogleIdentity(providers.googleTokenVerifier, body.idToken);
    await deleteExpiredSessions(dependencies);
    return createSession(identity, dependencies);
  },
});

const refreshSessionRoute = defineRoute({
  operationId: 'refreshSession',
  method: 'post',
  path: '/auth/refresh',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The session with a new token.', schema: sessionSchema },
  errors: {},
  handleRequest: ({ user, sessionId }, dependencies) =>
    extendSession({ user, sessionId }, dependencies),
});

const deleteSessionRoute = defineRoute({
  operationId: 'deleteSession',
  method: 'delete',
  path: '/auth/session',
  access: 'user',
  request: {},
  response: { status: 204, description: "The session's tokens are revoked.", schema: z.void() },
  errors: {},
  handleRequest: ({ sessionId }, dependencies) => deleteSession(sessionId, dependencies),
});

export const sessionRoutes: readonly Route[] = [
  signInWithGoogleRoute,
  refreshSessionRoute,
  deleteSessionRoute,
];
