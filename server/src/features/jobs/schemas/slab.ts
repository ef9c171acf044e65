import { z } from 'zod';
import {
  barCountSchema,
  barSizeSchema,
  coordinateFtSchema,
  MAX_LIST_LENGTH,
  optionalSectionSizeInSchema,
  sectionSizeInSchema,
  slabThicknessInSchema,
  spacingInSchema,
  createNullableSchema,
} from './scalars.js';

const slabShapeSchema = z
  .enum(['rectangle', 'lShape', 'circle', 'polygon'])
  .meta({ id: 'SlabShape' });

const pointSchema = z
  .object({ x: coordinateFtSchema, y: coordinateFtSchema })
  .meta({ id: 'Point', description: 'A plan position in feet, with y up.' });

const edgeIndexSchema = z
  .int()
  .min(0)
  .max(MAX_LIST_LENGTH - 1)
  .meta({ id: 'EdgeIndex', description: 'Edge i runs from outline[i] to the next point.' });

const bulgeSchema = z.number().min(-100).max(100).meta({
  id: 'Bulge',
  description: 'The DXF bulge, 2 * arc height / chord; positive bows outward.',
});

const arcSchema = z.object({ edgeIndex: edgeIndexSchema, bulge: bulgeSchema }).meta({ id: 'Arc' });

const contourFields = {
  outline: z
    .array(pointSchema)
    .min(3)
    .max(MAX_LIST_LENGTH)
    .meta({ description: 'Counter-clockwise, without a repeat of the first point.' }),
  arcs: z.array(arcSchema).max(MAX_LIST_LENGTH),
};

const cutoutSchema = z.object(contourFields).meta({ id: 'Cutout' });

const thickEdgeSchema = z
  .object({
    edgeIndex: edgeIndexSchema,
    widthIn: sectionSizeInSchema,
    depthIn: sectionSizeInSchema,
  })
  .meta({ id: 'ThickEdge', description: 'depthIn is measured from the top of the slab.' });

export const slabParamsSchema = z
  .object({
    shape: slabShapeSchema,
    ...contourFields,
    cutouts: z.array(cutoutSchema).max(MAX_LIST_LENGTH),
    thicknessIn: slabThicknessInSchema,
    thickEdges: z.array(thickEdgeSchema).max(MAX_LIST_LENGTH),
    hasSlopedEdges: z.boolean(),
    edgeBarCount: barCountSchema,
    unformedEdgeIndexes: z.array(edgeIndexSchema).max(MAX_LIST_LENGTH),
    barSize: createNullableSchema(barSizeSchema),
    barSpacingXIn: spacingInSchema,
    barSpacingYIn: spacingInSchema,
    boltSpacingIn: createNullableSchema(spacingInSchema),
    gravelDepthIn: optionalSectionSizeInSchema,
    hasVaporBarrier: z.boolean(),
    hasWireMesh: z.boolean(),
  })
  .meta({ id: 'SlabParams', description: 'barSpacingXIn separates the bars that run along y.' });
