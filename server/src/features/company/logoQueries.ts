import { eq } from 'drizzle-orm';
import type { Database } from '../../database/createDatabase.js';
import { ApiError } from '../../http/apiError.js';
import { lockUser } from '../accounts/userQueries.js';
import type { Logo } from './schemas/logo.js';
import { logos } from './tables.js';

export async function readLogo(database: Database, userId: string): Promise<Logo> {
  const [logo] = await database.select().from(logos).where(eq(logos.userId, userId));
  if (!logo) {
    throw new ApiError(404, { code: 'not_found', message: 'The user has no logo.' });
  }
  return logo;
}

export function saveLogo(database: Database, userId: string, logo: Logo): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insert(logos)
      .values({ ...logo, userId })
      .onConflictDoUpdate({ target: logos.userId, set: logo });
  });
}

export async function deleteLogo(database: Database, userId: string): Promise<void> {
  await database.delete(logos).where(eq(logos.userId, userId));
}
