import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { FieldInput } from '../../../utils/job/forms/fieldInput';
import { getFieldSection, setFieldInput } from '../../../utils/job/forms/fieldPath';
import type { FieldState, FormError, FormState } from '../../../utils/job/forms/formReader';
import { formatFieldText } from '../../../utils/units/formatFieldText';
import { applyKeypadKey, isAppendingKey, type KeypadKey } from '../../../utils/units/keypadKeys';
import type { UnitSystem } from '../../../utils/units/unitSystem';
import { useFormatter } from '../../ui/FormatterContext';
import { useServices } from '../ServicesContext';

interface KeypadFormOptions<Form> {
  form: Form;
  /** The result of reading `form` with a FormReader. */
  state: FormState;
  onChange: (form: Form) => void;
  initialPath?: string;
}

export interface KeypadForm {
  fields: FormState['fields'];
  /** The field or the part of the form to keep in view. */
  requestedPath: string | null;
  /** `requestedPath` when it is a field. Null while the keypad is hidden. */
  focusedPath: string | null;
  /** True until the first key after focus, which replaces the field's content. */
  isReplacing: boolean;
  isLastField: boolean;
  /** True while a required field is empty. */
  isIncomplete: boolean;
  getVisibleError: (path: string) => FormError | undefined;
  focusField: (path: string) => void;
  /** Applies to the form as it is on the next render, so it can follow a change of shape. */
  focusFirstEmptyField: () => void;
  blurField: () => void;
  pressKey: (key: KeypadKey) => void;
  focusNextField: () => void;
  /** Shows every error, and focuses the first invalid field. */
  revealErrors: () => void;
}

function getEditableText({ input, value, rule }: FieldState, unitSystem: UnitSystem): string {
  const isTyped = input !== null && typeof input !== 'number';
  if (isTyped && (input.unitSystem === unitSystem || value === null)) return input.text;
  return value === null ? '' : formatFieldText(value, rule.kind, unitSystem);
}

function findNextPath(fields: FormState['fields'], path: string): string | undefined {
  const paths = Object.keys(fields);
  return paths
    .slice(paths.indexOf(path) + 1)
    .find(
      (candidate) =>
        getFieldSection(candidate) === getFieldSection(path) &&
        !fields[candidate]?.rule.isSkippedByNext,
    );
}

export function findFirstEmptyPath({ errors }: FormState): string | undefined {
  return Object.keys(errors).find((path) => errors[path]?.code === 'required');
}

/** Holds the focus of a form of number fields, and applies keypad keys to the focused field. */
export function useKeypadForm<Form extends object>({
  form,
  state: { fields, errors },
  onChange,
  initialPath,
}: KeypadFormOptions<Form>): KeypadForm {
  const { haptics } = useServices();
  const { unitSystem } = useFormatter();
  const [requestedPath, setRequestedPath] = useState(initialPath ?? null);
  const [isReplacing, setIsReplacing] = useState(true);
  const [areErrorsRevealed, setAreErrorsRevealed] = useState(false);
  const [isEmptyFieldRequested, setIsEmptyFieldRequested] = useState(false);
  const firstEmptyPath = findFirstEmptyPath({ fields, errors });
  if (isEmptyFieldRequested) {
    setIsEmptyFieldRequested(false);
    setRequestedPath(firstEmptyPath ?? null);
    setIsReplacing(true);
  }
  const focusedPath = requestedPath !== null && fields[requestedPath] ? requestedPath : null;
  const nextPath = focusedPath === null ? undefined : findNextPath(fields, focusedPath);

  // The handlers read this ref so that they stay stable and the keypad does not render on each key.
  const latest = useRef({ form, fields, onChange, focusedPath, nextPath, isReplacing });
  useLayoutEffect(() => {
    latest.current = { form, fields, onChange, focusedPath, nextPath, isReplacing };
  });

  const focusField = useCallback((path: string) => {
    Keyboard.dismiss();
    setRequestedPath(path);
    setIsReplacing(true);
  }, []);

  const blurField = useCallback(() => setRequestedPath(null), []);

  const focusNextField = useCallback(() => {
    setRequestedPath(latest.current.nextPath ?? null);
    setIsReplacing(true);
  }, []);

  const pressKey = useCallback(
    (key: KeypadKey) => {
      const current = latest.current;
      const field = current.focusedPath === null ? undefined : current.fields[current.focusedPath];
      if (current.focusedPath === null || !field) return;
      const isReplaced = current.isReplacing && !isAppendingKey(key);
      const text = applyKeypadKey(isReplaced ? '' : getEditableText(field, unitSystem), key);
      // A key that starts no value, such as "ft" on a selected field, must not erase the field.
      if (isReplaced && text === '' && key !== 'clear') return;
      const input: FieldInput = text === '' ? null : { text, unitSystem };
      setIsReplacing(false);
      current.onChange(setFieldInput(current.form, current.focusedPath, input));
    },
    [unitSystem],
  );

  function getVisibleError(path: string): FormError | undefined {
    const error = errors[path];
    if (!error || areErrorsRevealed || error.code === 'aboveRange') return error;
    // "1" on the way to "12" is not yet an error, and neither is a field that has not been reached.
    const isBeingTyped = path === focusedPath && !isReplacing;
    return isBeingTyped || error.code === 'required' ? undefined : error;
  }

  function revealErrors(): void {
    const [path] = Object.keys(errors);
    if (path === undefined) return;
    haptics.playCue('error');
    setAreErrorsRevealed(true);
    focusField(path);
  }

  return {
    fields,
    requestedPath,
    focusedPath,
    isReplacing,
    isLastField: nextPath === undefined,
    isIncomplete: firstEmptyPath !== undefined,
    getVisibleError,
    focusFirstEmptyField: () => setIsEmptyFieldRequested(true),
    focusField,
    blurField,
    pressKey,
    focusNextField,
    revealErrors,
  };
}
