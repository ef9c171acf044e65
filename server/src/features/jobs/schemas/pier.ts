import { z } from 'zod';
import {
  barCountSchema,
  barSizeSchema,
  pierCountSchema,
  planLengthFtSchema,
  sectionSizeInSchema,
  spacingInSchema,
} from './scalars.js';

export const pierParamsSchema = z
  .object({
    pierCount: pierCountSchema,
    shape: z.enum(['round', 'square']),
    sizeIn: sectionSizeInSchema,
    depthFt: planLengthFtSchema,
    barSize: barSizeSchema,
    verticalBarCount: barCountSchema,
    tieSpacingIn: spacingInSchema,
  })
  .meta({ id: 'PierParams' });
