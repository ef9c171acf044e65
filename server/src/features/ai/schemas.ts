import { z } from 'zod';
import { createTextSchema } from '../../database/createTextSchema.js';
import { accountSchema } from '../accounts/schemas.js';
import { spokenElementSchema } from './spokenElements.js';

const MAX_TEXT_LENGTH = 4000;

const requestIdSchema = z.uuid().toLowerCase().meta({
  description: 'A repeated requestId returns the stored result. Changed content needs a new one.',
});

export const textReadRequestSchema = z
  .object({ requestId: requestIdSchema, text: createTextSchema(MAX_TEXT_LENGTH).min(1) })
  .meta({ id: 'TextReadRequest' });

export const audioReadRequestSchema = z
  .object({
    requestId: requestIdSchema,
    audio: z.instanceof(Buffer).meta({
      type: 'string',
      format: 'binary',
      description: 'An m4a file of at most 60 seconds and 5 MiB.',
    }),
  })
  .meta({ id: 'AudioReadRequest' });

export type ReadRequest = z.infer<typeof textReadRequestSchema | typeof audioReadRequestSchema>;

export const aiReadSchema = z
  .object({
    transcript: z.string(),
    elements: z.array(spokenElementSchema),
    aiReadsUsed: accountSchema.shape.aiReadsUsed,
    aiReadsResetAt: accountSchema.shape.aiReadsResetAt,
  })
  .meta({ id: 'AiRead' });

export type AiRead = z.infer<typeof aiReadSchema>;

export type ReadResult = Pick<AiRead, 'transcript' | 'elements'>;
