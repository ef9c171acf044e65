import { z } from 'zod';
import type { PriceItem } from '../../utils/api/generated/types.gen';
import { zPriceItem } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** An ID is in at most one of the two lists. */
export interface PriceChanges {
  changedItems: PriceItem[];
  deletedIds: string[];
}

export interface UserPriceBook {
  /** The items as the server last returned them. */
  confirmedItems: PriceItem[];
  /** May have reached the server, so it is repeated unchanged until the server answers. */
  sent: (PriceChanges & { mutationId: string }) | null;
  /** Has never taken effect on the server, so a later edit replaces it. */
  unsent: PriceChanges;
  /** The server rejected `unsent`, which waits for an edit or a sync at the user's request. */
  isRejected: boolean;
}

export interface PriceBookState {
  formatVersion: typeof FORMAT_VERSION;
  byUserId: Record<string, UserPriceBook>;
}

const priceChangesSchema = z.object({
  changedItems: z.array(zPriceItem),
  deletedIds: z.array(z.string()),
});

export const priceBookStateSchema: z.ZodType<PriceBookState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  byUserId: z.record(
    z.string(),
    z.object({
      confirmedItems: z.array(zPriceItem),
      sent: priceChangesSchema.extend({ mutationId: z.string() }).nullable(),
      unsent: priceChangesSchema,
      isRejected: z.boolean(),
    }),
  ),
});

export const NO_PRICE_CHANGES: PriceChanges = { changedItems: [], deletedIds: [] };

export const EMPTY_PRICE_BOOK: UserPriceBook = {
  confirmedItems: [],
  sent: null,
  unsent: NO_PRICE_CHANGES,
  isRejected: false,
};
