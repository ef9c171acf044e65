import { z } from 'zod';
import { zLogoMimeType, zSavedTitleBlock } from '../../utils/api/generated/zod.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';

export const titleBlockSchema = zSavedTitleBlock.omit({ logoVersion: true });

/** Names a file in `services.fileStore`. A file is written once and never modified. */
const logoFileSchema = z.object({
  fileName: z.string(),
  mimeType: zLogoMimeType,
});

const userTitleBlockSchema = z.object({
  /** The fields as the server last returned them. */
  confirmedFields: titleBlockSchema,
  /** May have reached the server, so it is repeated unchanged until the server answers. */
  sent: z.object({ mutationId: z.string(), changes: titleBlockSchema.partial() }).nullable(),
  unsent: titleBlockSchema.partial(),
  /** The server rejected `unsent`, which waits for an edit or a sync at the user's request. */
  isRejected: z.boolean(),
  confirmedLogo: z.object({ version: z.string(), file: logoFileSchema }).nullable(),
  /** An unconfirmed replacement, or a removal if `file` is null. */
  logoChange: z.object({ id: z.string(), file: logoFileSchema.nullable() }).nullable(),
  /** The last `logoChange` was discarded, because it was unreadable or the server rejected it. */
  isLogoRejected: z.boolean(),
});

export const titleBlockStateSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  byUserId: z.record(z.string(), userTitleBlockSchema),
  /** Logo files that nothing references. A name stays here until its file is removed. */
  obsoleteFileNames: z.array(z.string()),
});

export type TitleBlock = z.infer<typeof titleBlockSchema>;
export type LogoFile = z.infer<typeof logoFileSchema>;
export type UserTitleBlock = z.infer<typeof userTitleBlockSchema>;
export type LogoChange = NonNullable<UserTitleBlock['logoChange']>;
export type TitleBlockState = z.infer<typeof titleBlockStateSchema>;

const EMPTY_FIELDS: TitleBlock = { company: '', licenseNumber: '', drawnBy: '' };

export const EMPTY_TITLE_BLOCK: UserTitleBlock = {
  confirmedFields: EMPTY_FIELDS,
  sent: null,
  unsent: {},
  isRejected: false,
  confirmedLogo: null,
  logoChange: null,
  isLogoRejected: false,
};
