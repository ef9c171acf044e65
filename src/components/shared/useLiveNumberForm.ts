import { useRef, useState } from 'react';
import type { FieldInput } from '../../utils/job/forms/fieldInput';
import type { FieldRule } from '../../utils/job/forms/fieldRules';
import { createFormReader, type FormReader } from '../../utils/job/forms/formReader';
import { type KeypadForm, useKeypadForm } from './form/useKeypadForm';

type Inputs = Record<string, FieldInput>;

export interface LiveField {
  path: string;
  rule: FieldRule;
  /** The stored value. Null only for an optional field. */
  value: number | null;
  isOptional?: boolean;
}

export interface LiveFieldChange {
  path: string;
  input: FieldInput;
  isValid: boolean;
  /** The value to store: what was typed if valid, else the value from before the field had focus. */
  value: number | null;
}

interface LiveNumberFormOptions {
  fields: readonly LiveField[];
  initialInputs?: Inputs;
  initialPath?: string;
  onChange: (change: LiveFieldChange) => void;
}

export interface LiveNumberForm extends KeypadForm {
  /** Drops the typed text of `paths`, so that they show their stored values. */
  resetFields: (paths: readonly string[]) => void;
}

function readFields(fields: readonly LiveField[], form: Inputs): FormReader {
  const reader = createFormReader(form);
  for (const { path, rule, isOptional } of fields) {
    if (isOptional) reader.readOptionalField(path, rule);
    else reader.readField(path, rule);
  }
  return reader;
}

/**
 * A keypad form that stores each valid keystroke. Invalid text restores the earlier value: "45" in
 * a field that ends at 30 must not leave its valid prefix, 4, behind.
 */
export function useLiveNumberForm({
  fields,
  initialInputs = {},
  initialPath,
  onChange,
}: LiveNumberFormOptions): LiveNumberForm {
  const [typedInputs, setTypedInputs] = useState(initialInputs);
  const valueAtFocus = useRef<number | null>(null);
  const storedValues = Object.fromEntries(fields.map(({ path, value }) => [path, value]));
  const form: Inputs = { ...storedValues, ...typedInputs };
  const state = readFields(fields, form);

  const keypadForm: KeypadForm = useKeypadForm({
    form,
    state,
    initialPath,
    onChange: (nextForm) => {
      const path = keypadForm.focusedPath;
      if (path === null) return;
      if (keypadForm.isReplacing) valueAtFocus.current = storedValues[path] ?? null;
      const input = nextForm[path] ?? null;
      const nextState = readFields(fields, nextForm);
      const isValid = nextState.errors[path] === undefined;
      const value = isValid ? (nextState.fields[path]?.value ?? null) : valueAtFocus.current;
      setTypedInputs({ ...typedInputs, [path]: input });
      onChange({ path, input, isValid, value });
    },
  });

  return {
    ...keypadForm,
    // Every field starts with a value, so one that is left empty is an error at once.
    getVisibleError: (path) =>
      path === keypadForm.focusedPath ? keypadForm.getVisibleError(path) : state.errors[path],
    resetFields: (paths) => {
      keypadForm.blurField();
      const entries = Object.entries(typedInputs).filter(([path]) => !paths.includes(path));
      setTypedInputs(Object.fromEntries(entries));
    },
  };
}
