import type { SpokenElement, SpokenLength } from '../src/features/ai/spokenElements.js';

type DeepPartial<Value> = Value extends SpokenLength
  ? Value
  : Value extends object
    ? { [Key in keyof Value]?: DeepPartial<Value[Key]> }
    : Value;

/** An omitted field is expected to be null or an empty list. */
export type ElementLabel = DeepPartial<SpokenElement> & Pick<SpokenElement, 'type'>;

export interface EvaluationCase {
  description: string;
  expected: ElementLabel[];
}

export function createFeet(value: number): SpokenLength {
  return { value, unit: 'ft' };
}

export function createInches(value: number): SpokenLength {
  return { value, unit: 'in' };
}
