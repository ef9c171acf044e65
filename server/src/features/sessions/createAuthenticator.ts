import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { users, type User } from '../accounts/tables.js';
import { createAccountDeletedError, createUnauthenticatedError } from './authenticationErrors.js';
import { sessions } from './tables.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export interface Authentication {
  user: User;
  sessionId: string;
}

/** Resolves the Authorization header to its user with one query, or throws a 401 ApiError. */
export type Authenticator = (authorizationHeader: string | undefined) => Promise<Authentication>;

export function createAuthenticator({ database, tokenSigner, clock }: Dependencies): Authenticator {
  const sessionQuery = database
    .select({ user: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('authenticate_session');

  return async (authorizationHeader) => {
    const token = authorizationHeader?.match(BEARER_PATTERN)?.[1];
    const sessionId = token && (await tokenSigner.verifyToken(token, clock.getNow()));
    if (!sessionId) {
      throw createUnauthenticatedError('The bearer token is missing, invalid or expired.');
    }
    const [session] = await sessionQuery.execute({ sessionId });
    if (!session) {
      throw createUnauthenticatedError('The session is signed out.');
    }
    if (!session.user) {
      throw createAccountDeletedError();
    }
    return { user: session.user, sessionId };
  };
}
