import { z } from 'zod';
import { createTextSchema } from '../../database/createTextSchema.js';
import { accountSchema } from '../accounts/schemas.js';

const MAX_ID_TOKEN_LENGTH = 4096;

export const signInRequestSchema = z.object({
  idToken: createTextSchema(MAX_ID_TOKEN_LENGTH).min(1),
});

export const sessionSchema = z
  .object({
    token: z.string().meta({ description: 'A JWT that is valid for 60 days.' }),
    account: accountSchema,
  })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
