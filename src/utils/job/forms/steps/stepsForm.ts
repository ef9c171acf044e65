import { z } from 'zod';
import { zFlight } from '../../../api/generated/zod.gen';
import { fieldInputSchema as input } from '../fieldInput';

/** The keys are those of `Flight`, so a validation issue's path is also a field path. */
const flightFormSchema = z.object({
  widthFt: input,
  riserCount: input,
  riserHeightIn: input,
  treadDepthIn: input,
  /** Empty for a flight without a landing. */
  landingLengthFt: input,
  /** Empty for a solid flight without a base. */
  baseThicknessIn: input,
  supportType: zFlight.shape.supportType,
});

export const stepsFormSchema = z.object({ flights: z.array(flightFormSchema).min(1) });

export type StepsForm = z.infer<typeof stepsFormSchema>;
export type FlightForm = z.infer<typeof flightFormSchema>;

export function getFlightFieldPath(flightIndex: number, key: string): string {
  return `flights.${flightIndex}.${key}`;
}

/** Returns null when `path` is not within a flight. */
export function parseFlightIndex(path: string | null): number | null {
  const indexText = path?.match(/^flights\.(\d+)/)?.[1];
  return indexText === undefined ? null : Number(indexText);
}
