import { z } from 'zod';
import {
  barCountSchema,
  barSizeSchema,
  MAX_LIST_LENGTH,
  optionalSectionSizeInSchema,
  planLengthFtSchema,
  planOffsetFtSchema,
  pourNumberSchema,
  sectionSizeInSchema,
  spacingInSchema,
  turnAngleDegSchema,
  wallThicknessInSchema,
  createNullableSchema,
} from './scalars.js';

const popSchema = z
  .object({
    type: z.enum(['out', 'in']),
    offsetFt: planOffsetFtSchema,
    widthFt: planLengthFtSchema,
    depthFt: planLengthFtSchema,
  })
  .meta({ id: 'Pop', description: 'A rectangular jog that starts offsetFt along its segment.' });

const segmentSchema = z
  .object({
    lengthFt: planLengthFtSchema,
    angleDeg: turnAngleDegSchema,
    pops: z.array(popSchema).max(MAX_LIST_LENGTH),
  })
  .meta({ id: 'Segment', description: 'lengthFt is measured along the outside face of the wall.' });

const interiorFootingSchema = z
  .object({
    lengthFt: planLengthFtSchema,
    widthIn: sectionSizeInSchema,
    depthIn: sectionSizeInSchema,
  })
  .meta({ id: 'InteriorFooting' });

export const foundationParamsSchema = z
  .object({
    segments: z.array(segmentSchema).min(1).max(MAX_LIST_LENGTH),
    isClosed: z.boolean(),
    footingWidthIn: sectionSizeInSchema,
    footingDepthIn: sectionSizeInSchema,
    isTrenchPoured: z.boolean(),
    wallHeightIn: optionalSectionSizeInSchema,
    wallThicknessIn: wallThicknessInSchema,
    wallPourNumber: pourNumberSchema,
    barSize: createNullableSchema(barSizeSchema),
    horizontalBarCount: barCountSchema,
    uprightSpacingIn: spacingInSchema,
    hasCornerBars: z.boolean(),
    boltSpacingIn: createNullableSchema(spacingInSchema),
    interiorFootings: z.array(interiorFootingSchema).max(MAX_LIST_LENGTH),
  })
  .meta({ id: 'FoundationParams' });
