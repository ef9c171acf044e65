import { z } from 'zod';
import { createNullableSchema } from '../jobs/schemas/scalars.js';

// These schemas are both the model's output format and part of the API response. Null means
// unsaid, and an empty list means that none was said. Numbers have no bounds, because constrained
// decoding would force a wrong value into range; the app validates each draft.

const lengthSchema = createNullableSchema(
  z
    .object({ value: z.number(), unit: z.enum(['ft', 'in', 'm', 'cm', 'mm']) })
    .meta({ id: 'SpokenLength' }),
);
const nameSchema = z.string().nullable();
const countSchema = z.number().nullable();
const flagSchema = z.boolean().nullable();
const barNumberSchema = z.number().nullable().describe('4 for #4 bar.');

const thickenedEdgeSchema = z
  .object({
    width: lengthSchema,
    depth: lengthSchema,
    barCount: countSchema,
  })
  .meta({ id: 'SpokenThickenedEdge' });

const slabSchema = z
  .object({
    type: z.literal('slab'),
    name: nameSchema,
    shape: createNullableSchema(z.enum(['rectangle', 'lShape', 'circle'])),
    /** With `width`, the overall size of a rectangle or an L shape. */
    length: lengthSchema,
    width: lengthSchema,
    /** The corner that an L shape lacks, parallel to `length` and `width`. */
    notchLength: lengthSchema,
    notchWidth: lengthSchema,
    diameter: lengthSchema,
    thickness: lengthSchema,
    /** Applies to every edge. Its depth is measured from the top of the slab. */
    thickenedEdge: createNullableSchema(thickenedEdgeSchema),
    hasRebar: flagSchema,
    barNumber: barNumberSchema,
    barSpacing: lengthSchema,
    /** Null unless the second direction has a different spacing. */
    crossBarSpacing: lengthSchema,
    hasAnchorBolts: flagSchema,
    boltSpacing: lengthSchema,
    hasGravel: flagSchema,
    gravelDepth: lengthSchema,
    hasVaporBarrier: flagSchema,
    hasWireMesh: flagSchema,
  })
  .meta({ id: 'SpokenSlab' });

const wallSchema = z
  .object({
    length: lengthSchema,
    /** The turn after this wall. */
    turn: createNullableSchema(z.enum(['left', 'right'])),
    turnAngleDeg: z.number().nullable(),
  })
  .meta({ id: 'SpokenWall' });

const popSchema = z
  .object({
    direction: z.enum(['out', 'in']),
    /** Counts from 1. In a rectangle, wall 1 has the `length` and wall 2 the `width`. */
    wallNumber: countSchema,
    offset: lengthSchema,
    width: lengthSchema,
    depth: lengthSchema,
  })
  .meta({ id: 'SpokenPop' });

const interiorFootingSchema = z
  .object({ length: lengthSchema, width: lengthSchema, depth: lengthSchema })
  .meta({ id: 'SpokenInteriorFooting' });

const foundationSchema = z
  .object({
    type: z.literal('foundation'),
    name: nameSchema,
    /** With `width`, the size of a rectangle. Both are null if `walls` has entries. */
    length: lengthSchema,
    width: lengthSchema,
    /** Any other outline in order of travel. A straight run is one wall. */
    walls: z.array(wallSchema),
    isClosed: flagSchema,
    pops: z.array(popSchema),
    footingWidth: lengthSchema,
    footingDepth: lengthSchema,
    isTrenchPoured: flagSchema,
    /** False for a footing without a wall. */
    hasWall: flagSchema,
    wallHeight: lengthSchema,
    wallThickness: lengthSchema,
    hasRebar: flagSchema,
    barNumber: barNumberSchema,
    horizontalBarCount: countSchema,
    uprightSpacing: lengthSchema,
    hasAnchorBolts: flagSchema,
    boltSpacing: lengthSchema,
    interiorFootings: z.array(interiorFootingSchema),
  })
  .meta({ id: 'SpokenFoundation' });

const flightSchema = z
  .object({
    width: lengthSchema,
    riserCount: countSchema,
    riserHeight: lengthSchema,
    treadDepth: lengthSchema,
    landingLength: lengthSchema,
    baseThickness: lengthSchema,
    supportType: createNullableSchema(z.enum(['solid', 'onGrade'])),
  })
  .meta({ id: 'SpokenFlight' });

const stepsSchema = z
  .object({ type: z.literal('steps'), name: nameSchema, flights: z.array(flightSchema) })
  .meta({ id: 'SpokenSteps' });

const pierSchema = z
  .object({
    type: z.literal('pier'),
    name: nameSchema,
    pierCount: countSchema,
    shape: createNullableSchema(z.enum(['round', 'square'])),
    /** The diameter or the side. */
    size: lengthSchema,
    depth: lengthSchema,
    hasRebar: flagSchema,
    barNumber: barNumberSchema,
    verticalBarCount: countSchema,
    tieSpacing: lengthSchema,
  })
  .meta({ id: 'SpokenPier' });

export const spokenElementSchema = z
  .discriminatedUnion('type', [slabSchema, foundationSchema, stepsSchema, pierSchema])
  .meta({ id: 'SpokenElement' });

export type SpokenLength = NonNullable<z.infer<typeof lengthSchema>>;
export type SpokenSlab = z.infer<typeof slabSchema>;
export type SpokenFoundation = z.infer<typeof foundationSchema>;
export type SpokenSteps = z.infer<typeof stepsSchema>;
export type SpokenPier = z.infer<typeof pierSchema>;
export type SpokenElement = z.infer<typeof spokenElementSchema>;
