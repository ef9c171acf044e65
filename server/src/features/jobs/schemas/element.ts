import { z } from 'zod';
import { foundationParamsSchema } from './foundation.js';
import { pierParamsSchema } from './pier.js';
import { nameSchema, pourNumberSchema } from './scalars.js';
import { slabParamsSchema } from './slab.js';
import { stepsParamsSchema } from './steps.js';

const commonFields = { id: z.uuid(), name: nameSchema, pourNumber: pourNumberSchema };

export const elementSchema = z
  .discriminatedUnion('type', [
    z
      .object({ ...commonFields, type: z.literal('slab'), params: slabParamsSchema })
      .meta({ id: 'SlabElement' }),
    z
      .object({ ...commonFields, type: z.literal('foundation'), params: foundationParamsSchema })
      .meta({ id: 'FoundationElement' }),
    z
      .object({ ...commonFields, type: z.literal('steps'), params: stepsParamsSchema })
      .meta({ id: 'StepsElement' }),
    z
      .object({ ...commonFields, type: z.literal('pier'), params: pierParamsSchema })
      .meta({ id: 'PierElement' }),
  ])
  .meta({ id: 'JobElement' });
