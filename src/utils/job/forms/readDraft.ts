import type { JobElement } from '../../api/generated/types.gen';
import { validateElement } from '../validation/validateElement';
import type { IssuePath } from '../validation/validationIssue';
import type { FormReader, FormState } from './formReader';

export interface DraftReading<Params> extends FormState {
  /** As entered, for the drawing. Where `element` is null, it may hold substitutes and NaN. */
  params: Params;
  /** Null while the form has an error. */
  element: JobElement | null;
}

/** Checks the element as a whole, once each of its fields is valid. */
export function validateReading(
  reader: FormReader,
  createElement: () => JobElement,
  getErrorPath: (issuePath: IssuePath) => string,
): Omit<DraftReading<unknown>, 'params'> {
  const { fields, errors } = reader;
  if (reader.hasErrors()) return { fields, errors, element: null };
  const element = createElement();
  for (const issue of validateElement(element)) reader.addError(getErrorPath(issue.path), issue);
  return { fields, errors, element: reader.hasErrors() ? null : element };
}
