import { z } from 'zod';
import { createTextSchema } from '../../../database/createTextSchema.js';

// A schema with an `id` becomes an OpenAPI component, from which the app's forms read the range.

export const MAX_LIST_LENGTH = 200;
export const MAX_POUR_COUNT = 20;
const MAX_PLAN_EXTENT_FT = 1000;
const MAX_SECTION_SIZE_IN = 240;

export const nameSchema = createTextSchema(80).min(1).meta({ id: 'Name' });

export const planLengthFtSchema = z
  .number()
  .positive()
  .max(MAX_PLAN_EXTENT_FT)
  .meta({ id: 'PlanLengthFt' });

export const planOffsetFtSchema = z
  .number()
  .min(0)
  .max(MAX_PLAN_EXTENT_FT)
  .meta({ id: 'PlanOffsetFt' });

export const coordinateFtSchema = z
  .number()
  .min(-MAX_PLAN_EXTENT_FT)
  .max(MAX_PLAN_EXTENT_FT)
  .meta({ id: 'CoordinateFt' });

export const turnAngleDegSchema = z
  .number()
  .min(-180)
  .max(180)
  .meta({ id: 'TurnAngleDeg', description: 'The turn after a segment; left is positive.' });

export const sectionSizeInSchema = z
  .number()
  .positive()
  .max(MAX_SECTION_SIZE_IN)
  .meta({ id: 'SectionSizeIn' });

export const optionalSectionSizeInSchema = z
  .number()
  .min(0)
  .max(MAX_SECTION_SIZE_IN)
  .meta({ id: 'OptionalSectionSizeIn', description: '0 means that the part is absent.' });

export const slabThicknessInSchema = z.number().min(2).max(24).meta({ id: 'SlabThicknessIn' });
export const wallThicknessInSchema = z.number().min(2).max(24).meta({ id: 'WallThicknessIn' });
export const spacingInSchema = z.number().min(2).max(144).meta({ id: 'SpacingIn' });
export const lapInSchema = z.number().min(6).max(120).meta({ id: 'LapIn' });
export const barCountSchema = z.int().min(0).max(50).meta({ id: 'BarCount' });
export const pierCountSchema = z.int().min(1).max(500).meta({ id: 'PierCount' });
export const riserCountSchema = z.int().min(1).max(50).meta({ id: 'RiserCount' });
export const pourNumberSchema = z.int().min(1).max(MAX_POUR_COUNT).meta({ id: 'PourNumber' });
export const wastePctSchema = z.number().min(0).max(30).meta({ id: 'WastePct' });
export const truckCapacityYdSchema = z.number().min(1).max(14).meta({ id: 'TruckCapacityYd' });

export const barSizeSchema = z.enum(['#3', '#4', '#5', '#6']).meta({ id: 'BarSize' });

/** Replaces `schema.nullable()`, which zod-to-openapi can merge into the shared component itself. */
export function createNullableSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
