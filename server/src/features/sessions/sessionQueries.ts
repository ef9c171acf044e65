import { randomUUID } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { GoogleIdentity } from '../../providers/providers.js';
import { convertToAccount } from '../accounts/convertToAccount.js';
import { upsertUser } from '../accounts/userQueries.js';
import { addDays } from '../../addDays.js';
import type { Authentication } from './createAuthenticator.js';
import type { Session } from './schemas.js';
import { sessions } from './tables.js';

const SESSION_DURATION_DAYS = 60;

async function issueToken(
  { user, sessionId }: Authentication,
  expiresAt: Date,
  { tokenSigner, clock }: Dependencies,
): Promise<Session> {
  return {
    token: await tokenSigner.signToken({ sessionId, userId: user.id, expiresAt }),
    account: convertToAccount(user, clock.getNow()),
  };
}

/** Creates the user on the first sign-in. */
export async function createSession(
  identity: GoogleIdentity,
  dependencies: Dependencies,
): Promise<Session> {
  const sessionId = randomUUID();
  const expiresAt = addDays(dependencies.clock.getNow(), SESSION_DURATION_DAYS);
  const user = await dependencies.database.transaction(async (transaction) => {
    const upsertedUser = await upsertUser(transaction, identity, dependencies);
    await transaction
      .insert(sessions)
      .values({ id: sessionId, userId: upsertedUser.id, expiresAt });
    return upsertedUser;
  });
  return issueToken({ user, sessionId }, expiresAt, dependencies);
}

/** The previous token stays valid until its own expiry, so a lost response signs nobody out. */
export async function extendSession(
  authentication: Authentication,
  dependencies: Dependencies,
): Promise<Session> {
  const expiresAt = addDays(dependencies.clock.getNow(), SESSION_DURATION_DAYS);
  await dependencies.database
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.id, authentication.sessionId));
  return issueToken(authentication, expiresAt, dependencies);
}

export async function deleteSession(sessionId: string, { database }: Dependencies): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions({ database, clock }: Dependencies): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, clock.getNow()));
}
