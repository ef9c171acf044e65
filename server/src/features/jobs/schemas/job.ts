import { z } from 'zod';
import { createTextSchema } from '../../../database/createTextSchema.js';
import { seismicCategorySchema } from '../../seismic/schemas.js';
import { elementSchema } from './element.js';
import {
  lapInSchema,
  MAX_POUR_COUNT,
  nameSchema,
  pourNumberSchema,
  truckCapacityYdSchema,
  wastePctSchema,
  createNullableSchema,
} from './scalars.js';

const MAX_ELEMENT_COUNT = 100;

const rebarGradeSchema = z.union([z.literal(40), z.literal(60)]).meta({ id: 'RebarGrade' });
const stickBasisSchema = z.enum(['cutList', 'length']).meta({ id: 'StickBasis' });

const lapOverridesSchema = z
  .object({ '#3': lapInSchema, '#4': lapInSchema, '#5': lapInSchema, '#6': lapInSchema })
  .partial()
  .meta({ description: 'A bar size without an entry takes the lap of rebarGrade.' });

const pourDetailsSchema = z
  .object({
    pourNumber: pourNumberSchema,
    name: createTextSchema(80),
    date: z.iso.date().nullable(),
    mixNote: createTextSchema(200).nullable(),
    wastePct: createNullableSchema(wastePctSchema),
    isSplitEvenly: z.boolean(),
  })
  .meta({
    id: 'PourDetails',
    description: "A null mixNote or wastePct inherits the job's strengthNote or wastePct.",
  });

export const jobSchema = z
  .object({
    formatVersion: z.literal(1),
    id: z.uuid(),
    name: nameSchema,
    customerName: createTextSchema(80),
    address: createTextSchema(200),
    notes: createTextSchema(2000),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    placeLabel: createTextSchema(200),
    seismicCategory: seismicCategorySchema.nullable(),
    strengthNote: createTextSchema(200),
    wastePct: wastePctSchema,
    truckCapacityYd: truckCapacityYdSchema,
    rebarGrade: rebarGradeSchema,
    lapOverridesIn: lapOverridesSchema,
    stickBasis: stickBasisSchema,
    pours: z.array(pourDetailsSchema).max(MAX_POUR_COUNT),
    elements: z.array(elementSchema).max(MAX_ELEMENT_COUNT),
  })
  .meta({ id: 'Job', description: 'The stored, synced and exported form of a job.' });

export type Job = z.infer<typeof jobSchema>;
export type JobElement = z.infer<typeof elementSchema>;
