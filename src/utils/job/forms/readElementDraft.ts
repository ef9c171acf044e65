import type { ElementDraft } from './elementDraft';
import { readFoundationDraft } from './foundation/readFoundationDraft';
import { readPierDraft } from './pier/readPierDraft';
import type { DraftReading } from './readDraft';
import { readSlabDraft } from './slab/readSlabDraft';
import { readStepsDraft } from './steps/readStepsDraft';

export function readElementDraft(draft: ElementDraft): DraftReading<unknown> {
  switch (draft.type) {
    case 'slab':
      return readSlabDraft(draft);
    case 'foundation':
      return readFoundationDraft(draft);
    case 'steps':
      return readStepsDraft(draft);
    case 'pier':
      return readPierDraft(draft);
  }
}
