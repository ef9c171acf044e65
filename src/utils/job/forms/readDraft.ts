import type { JobElement, SlabParams } from '../../api/generated/types.gen';
import { orientSlab } from '../validation/orientSlab';
import { validateElement } from '../validation/validateElement';
import type { IssuePath } from '../validation/validationIssue';
import type { ElementDraft } from './elementDraft';
import { createFormReader, type FormReader, type FormState } from './formReader';
import { getSlabErrorPath, readSlabForm } from './slab/readSlabForm';

export interface DraftReading<Params> extends FormState {
  /** As entered, for the drawing. Where `element` is null, it may hold substitutes and NaN. */
  params: Params;
  /** Null while the form has an error. */
  element: JobElement | null;
}

/** Checks the element as a whole, once each of its fields is valid. */
function validateReading(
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

export function readSlabDraft(draft: ElementDraft): DraftReading<SlabParams> {
  const { id, name, pourNumber, form } = draft;
  const reader = createFormReader(form);
  const params = readSlabForm(reader, form);
  return {
    params,
    ...validateReading(
      reader,
      () => ({ id, name, pourNumber, type: 'slab', params: orientSlab(params) }),
      (issuePath) => getSlabErrorPath(form, issuePath),
    ),
  };
}
