import { fieldInputSchema, type FieldInput } from './fieldInput';

// A field path lists the keys and indexes from a form to a FieldInput: `cutouts.0.width`.

/** Fields with the same first key are one section, which the keypad's Next key stays within. */
export function getFieldSection(path: string): string {
  return path.slice(0, Math.max(path.indexOf('.'), 0));
}

/** Throws when `path` does not lead to a FieldInput. */
export function getFieldInput(form: object, path: string): FieldInput {
  const input = path
    .split('.')
    .reduce<unknown>((node, key) => Reflect.get(Object(node), key), form);
  return fieldInputSchema.parse(input);
}

/** Returns a copy of `form` that shares every branch outside `path`. */
export function setFieldInput<Form extends object>(
  form: Form,
  path: string,
  input: FieldInput,
): Form {
  const [key = '', ...childKeys] = path.split('.');
  const child =
    childKeys.length === 0
      ? input
      : setFieldInput(Object(Reflect.get(form, key)), childKeys.join('.'), input);
  return Object.assign(Array.isArray(form) ? [] : {}, form, { [key]: child });
}
