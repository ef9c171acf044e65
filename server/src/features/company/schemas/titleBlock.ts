import { z } from 'zod';
import { createTextSchema } from '../../../database/createTextSchema.js';

export const titleBlockSchema = z
  .object({
    company: createTextSchema(80),
    licenseNumber: createTextSchema(40),
    drawnBy: createTextSchema(80),
  })
  .meta({ id: 'TitleBlock' });

export const savedTitleBlockSchema = titleBlockSchema
  .extend({
    logoVersion: z.string().nullable().meta({ description: 'Null if there is no logo.' }),
  })
  .meta({ id: 'SavedTitleBlock' });

export const saveTitleBlockBodySchema = z.object({
  mutationId: z.uuid(),
  changes: z.object(titleBlockSchema.shape).partial(),
});

export type SavedTitleBlock = z.infer<typeof savedTitleBlockSchema>;
export type TitleBlockMutation = z.infer<typeof saveTitleBlockBodySchema>;
