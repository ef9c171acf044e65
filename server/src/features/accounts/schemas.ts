import { z } from 'zod';
import { tierEnum } from './tables.js';

const tierSchema = z.enum(tierEnum.enumValues).meta({ id: 'Tier' });

export type Tier = z.infer<typeof tierSchema>;

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    tier: tierSchema,
    proUntil: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'The end of the latest trial or subscription, also after expiry.' }),
    trialUsed: z.boolean(),
    aiReadsUsed: z.int().min(0).meta({ description: 'The count for the current UTC month.' }),
    aiReadsResetAt: z.iso.datetime(),
    serverTime: z.iso.datetime().meta({ description: 'The time at which `tier` is in effect.' }),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
