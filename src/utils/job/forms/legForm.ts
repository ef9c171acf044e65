import { z } from 'zod';
import type { TraverseLeg } from '../../geometry/traverse';
import { fieldInputSchema } from './fieldInput';
import { PLAN_LENGTH, TURN_ANGLE } from './fieldRules';
import type { FormReader } from './formReader';

/** One side of an outline as people measure it: a length, then a turn. */
export const legFormSchema = z.object({
  length: fieldInputSchema,
  turn: z.enum(['left', 'right']),
  angle: fieldInputSchema,
});

export type LegForm = z.infer<typeof legFormSchema>;

export const EMPTY_LEG: LegForm = { length: null, turn: 'left', angle: 90 };

export function createLegForm({ lengthFt, angleDeg }: TraverseLeg): LegForm {
  return { length: lengthFt, turn: angleDeg < 0 ? 'right' : 'left', angle: Math.abs(angleDeg) };
}

/** Reads the legs at `listPath`. The last has no turn field, because no measured leg follows it. */
export function readLegs(
  reader: FormReader,
  listPath: string,
  legs: readonly LegForm[],
): TraverseLeg[] {
  return legs.map(({ turn }, index) => {
    const lengthFt = reader.readField(`${listPath}.${index}.length`, PLAN_LENGTH);
    const isLast = index === legs.length - 1;
    const angleDeg = isLast ? 0 : reader.readField(`${listPath}.${index}.angle`, TURN_ANGLE);
    return { lengthFt, angleDeg: turn === 'left' ? angleDeg : 0 - angleDeg };
  });
}

const SUBSTITUTE_LENGTH_FT = 10;

/** Replaces each NaN, so that a preview can be traced: a length becomes half the longest known one. */
export function substituteUnknownLegs(legs: readonly TraverseLeg[]): TraverseLeg[] {
  const longestFt = Math.max(...legs.map(({ lengthFt }) => lengthFt || 0));
  return legs.map(({ lengthFt, angleDeg }) => ({
    lengthFt: lengthFt || longestFt / 2 || SUBSTITUTE_LENGTH_FT,
    angleDeg: angleDeg || 0,
  }));
}
