import { z } from 'zod';
import { MILLIMETERS_PER_INCH } from '../../units/metricFactors';
import type { UnitSystem } from '../../units/unitSystem';

/**
 * The content of a number field: null when empty, a stored value that has not been retyped, or raw
 * text with the unit system it was typed in. Switching units therefore changes no value.
 */
export const fieldInputSchema = z.union([
  z.null(),
  z.number(),
  z.object({ text: z.string(), unitSystem: z.enum(['imperial', 'metric']) }),
]);

export type FieldInput = z.infer<typeof fieldInputSchema>;

const NOMINAL_MILLIMETERS_PER_INCH = 25;

/** Returns a default size in inches that reads as a round figure: 4 in becomes 100 mm in metric. */
export function getNominalSizeIn(sizeIn: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric'
    ? (sizeIn * NOMINAL_MILLIMETERS_PER_INCH) / MILLIMETERS_PER_INCH
    : sizeIn;
}
