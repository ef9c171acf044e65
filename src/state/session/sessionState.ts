import { z } from 'zod';
import { zAccount } from '../../utils/api/generated/zod.gen';

/** The token is not part of the state: it lives only in the token store. */
export const sessionStateSchema = z.object({
  /** The server's last reply for the signed-in user. Null while signed out. */
  account: zAccount.nullable(),
  /** The user whose session ended without a request to sign out. */
  expiredUserId: z.string().nullable(),
  /** The server's last reported time, plus every forward step of the device clock since then. */
  estimatedServerTimeMs: z.number(),
  /** The device clock's reading at `estimatedServerTimeMs`. Null until the first reading. */
  deviceTimeMs: z.number().nullable(),
  isOnline: z.boolean(),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
