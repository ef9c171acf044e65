import { eq } from 'drizzle-orm';
import type { Database } from '../../database/createDatabase.js';
import { applyMutationOnce } from './applyMutationOnce.js';
import type { SavedTitleBlock, TitleBlockMutation } from './schemas/titleBlock.js';
import { logos, titleBlocks } from './tables.js';

const EMPTY_TITLE_BLOCK = { company: '', licenseNumber: '', drawnBy: '' };

export async function readTitleBlock(database: Database, userId: string): Promise<SavedTitleBlock> {
  const [[titleBlock], [logo]] = await Promise.all([
    database.select().from(titleBlocks).where(eq(titleBlocks.userId, userId)),
    database.select({ logoVersion: logos.logoVersion }).from(logos).where(eq(logos.userId, userId)),
  ]);
  return { ...(titleBlock ?? EMPTY_TITLE_BLOCK), logoVersion: logo?.logoVersion ?? null };
}

export function saveTitleBlock(
  database: Database,
  userId: string,
  { mutationId, changes }: TitleBlockMutation,
): Promise<void> {
  // `userId` keeps the SET clause valid when `changes` is empty.
  const columns = { ...changes, userId };
  return applyMutationOnce(database, { userId, mutationId }, async (transaction) => {
    await transaction
      .insert(titleBlocks)
      .values(columns)
      .onConflictDoUpdate({ target: titleBlocks.userId, set: columns });
  });
}
