import { z } from 'zod';
import type { FieldInput } from '../forms/fieldInput';

/** The defaults that replaced unsaid values, by form path. */
export const assumedValuesSchema = z.record(z.string(), z.unknown());

export type AssumedValues = z.infer<typeof assumedValuesSchema>;

/** Returns `spokenValue`. If that is null, it records and returns `defaultValue`. */
export type ResolveValue = <Value extends FieldInput | string | boolean>(
  path: string,
  spokenValue: Value | null,
  defaultValue: Value,
) => Value;

export function createValueResolver(): {
  resolveValue: ResolveValue;
  assumedValues: AssumedValues;
} {
  const assumedValues: AssumedValues = {};
  const resolveValue: ResolveValue = (path, spokenValue, defaultValue) => {
    if (spokenValue !== null) return spokenValue;
    assumedValues[path] = defaultValue;
    return defaultValue;
  };
  return { resolveValue, assumedValues };
}
