import { parseFieldText } from '../../units/parseField';
import type { ValidationIssue } from '../validation/validationIssue';
import type { FieldInput } from './fieldInput';
import { getFieldInput } from './fieldPath';
import type { FieldRule } from './fieldRules';

export type FormError =
  | { code: 'required' | 'unreadable' | 'belowRange' | 'aboveRange' }
  /** `limitFt` is the length of the side that the notch is cut from. */
  | { code: 'notchTooLarge'; limitFt: number }
  | ValidationIssue;

export interface FieldState {
  rule: FieldRule;
  input: FieldInput;
  /** What was understood, in range or not. Null for empty or unreadable input. */
  value: number | null;
}

export interface FormState {
  /** By path, in the order that the Next key visits them. */
  fields: Record<string, FieldState>;
  /** By the path of a field, or of a part of the form such as its outline. */
  errors: Record<string, FormError>;
}

export interface FormReader extends FormState {
  /** Returns the field's value, or NaN after recording an error. */
  readField(path: string, rule: FieldRule): number;
  /** As `readField`, but an empty field is valid and returns null. */
  readOptionalField(path: string, rule: FieldRule): number | null;
  /** Keeps an earlier error at `path`. */
  addError(path: string, error: FormError): void;
  hasErrors(): boolean;
}

function parseInput(input: FieldInput, rule: FieldRule): number | null {
  if (input === null || typeof input === 'number') return input;
  return parseFieldText(input.text, rule.kind, input.unitSystem);
}

/** Parses the fields of `form` on demand, and records each one's state for the screen. */
export function createFormReader(form: object): FormReader {
  const fields: FormState['fields'] = {};
  const errors: FormState['errors'] = {};

  function addError(path: string, error: FormError): void {
    errors[path] ??= error;
  }

  function readOptionalField(path: string, rule: FieldRule): number | null {
    const input = getFieldInput(form, path);
    const value = parseInput(input, rule);
    fields[path] = { rule, input, value };
    if (input === null) return null;
    if (value === null) {
      addError(path, { code: 'unreadable' });
      return NaN;
    }
    if (rule.range.safeParse(value).success) return value;
    const isAboveRange = value > (rule.range.maxValue ?? Infinity);
    addError(path, { code: isAboveRange ? 'aboveRange' : 'belowRange' });
    return NaN;
  }

  function readField(path: string, rule: FieldRule): number {
    const value = readOptionalField(path, rule);
    if (value === null) addError(path, { code: 'required' });
    return value ?? NaN;
  }

  return {
    fields,
    errors,
    readField,
    readOptionalField,
    addError,
    hasErrors: () => Object.keys(errors).length > 0,
  };
}
