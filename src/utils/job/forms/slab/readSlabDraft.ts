import type { SlabParams } from '../../../api/generated/types.gen';
import { orientSlab } from '../../validation/orientSlab';
import type { DraftOf } from '../elementDraft';
import { createFormReader } from '../formReader';
import { validateReading, type DraftReading } from '../readDraft';
import { getSlabErrorPath, readSlabForm } from './readSlabForm';

export function readSlabDraft(draft: DraftOf<'slab'>): DraftReading<SlabParams> {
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
