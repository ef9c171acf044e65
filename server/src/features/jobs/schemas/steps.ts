import { z } from 'zod';
import {
  MAX_LIST_LENGTH,
  optionalSectionSizeInSchema,
  planLengthFtSchema,
  planOffsetFtSchema,
  riserCountSchema,
  sectionSizeInSchema,
} from './scalars.js';

const flightSchema = z
  .object({
    widthFt: planLengthFtSchema,
    riserCount: riserCountSchema,
    riserHeightIn: sectionSizeInSchema,
    treadDepthIn: sectionSizeInSchema,
    landingLengthFt: planOffsetFtSchema,
    baseThicknessIn: optionalSectionSizeInSchema,
    supportType: z.enum(['solid', 'onGrade']),
  })
  .meta({ id: 'Flight' });

export const stepsParamsSchema = z
  .object({ flights: z.array(flightSchema).min(1).max(MAX_LIST_LENGTH) })
  .meta({ id: 'StepsParams' });
