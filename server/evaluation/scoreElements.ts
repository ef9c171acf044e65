import type { SpokenLength } from '../src/features/ai/spokenElements.js';
import type { ElementLabel } from './labels.js';

const MILLIMETERS_PER_UNIT = { ft: 304.8, in: 25.4, m: 1000, cm: 10, mm: 1 };
const LENGTH_TOLERANCE_MM = 0.5;

type FieldValue = string | number | boolean | SpokenLength;

export type Outcome = 'correct' | 'wrong' | 'missed' | 'invented';

export interface FieldScore {
  /** For example, `steps.0.flights.1.width`. */
  path: string;
  outcome: Outcome;
  expected: FieldValue | undefined;
  actual: FieldValue | undefined;
}

/**
 * Scores each field that is set on either side, so fields that are null on both do not inflate
 * the score. Elements pair by their order within a type. Names are free text and are not scored.
 */
export function scoreElements(expected: ElementLabel[], actual: ElementLabel[]): FieldScore[] {
  const expectedFields = flattenElements(expected);
  const actualFields = flattenElements(actual);
  const paths = new Set([...expectedFields.keys(), ...actualFields.keys()]);
  return [...paths].map((path) => {
    const values = { expected: expectedFields.get(path), actual: actualFields.get(path) };
    return { path, outcome: compareValues(values.expected, values.actual), ...values };
  });
}

/** Groups by path without indexes, such as `steps.flights.width`, in alphabetical order. */
export function countOutcomesByField(
  scores: FieldScore[],
): Record<string, Record<Outcome, number>> {
  const countsByField = new Map<string, Record<Outcome, number>>();
  for (const { path, outcome } of scores) {
    const field = path.replace(/\.\d+/g, '');
    const counts = countsByField.get(field) ?? { correct: 0, wrong: 0, missed: 0, invented: 0 };
    counts[outcome] += 1;
    countsByField.set(field, counts);
  }
  return Object.fromEntries([...countsByField].sort(([a], [b]) => a.localeCompare(b)));
}

function flattenElements(elements: ElementLabel[]): Map<string, FieldValue> {
  return new Map(
    elements.flatMap((element, index) => {
      const indexInType = elements
        .slice(0, index)
        .filter(({ type }) => type === element.type).length;
      return flattenValue(`${element.type}.${indexInType}`, { ...element, name: null, type: null });
    }),
  );
}

/** An object also yields `true` at its own path, since it can be said without any of its fields. */
function flattenValue(path: string, value: unknown): [string, FieldValue][] {
  if (isFieldValue(value)) {
    return [[path, value]];
  }
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const fields = Object.entries(value).flatMap(([key, child]) =>
    flattenValue(`${path}.${key}`, child),
  );
  return Array.isArray(value) ? fields : [[path, true], ...fields];
}

function isFieldValue(value: unknown): value is FieldValue {
  return typeof value === 'object' ? value !== null && 'unit' in value : value !== undefined;
}

function compareValues(expected: FieldValue | undefined, actual: FieldValue | undefined): Outcome {
  if (expected === undefined) {
    return 'invented';
  }
  if (actual === undefined) {
    return 'missed';
  }
  if (typeof expected === 'object' && typeof actual === 'object') {
    const differenceMm = Math.abs(convertToMillimeters(expected) - convertToMillimeters(actual));
    return differenceMm <= LENGTH_TOLERANCE_MM ? 'correct' : 'wrong';
  }
  return expected === actual ? 'correct' : 'wrong';
}

function convertToMillimeters({ value, unit }: SpokenLength): number {
  return value * MILLIMETERS_PER_UNIT[unit];
}
