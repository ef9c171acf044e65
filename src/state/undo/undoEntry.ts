import type { Job, JobElement, PriceItem } from '../../utils/api/generated/types.gen';
import type { ElementDraft } from '../../utils/job/forms/elementDraft';
import type { InvalidJobInputs } from '../editor/editorState';

/** A job with everything that was typed for it but not committed. */
export interface JobSnapshot {
  job: Job;
  isEdited: boolean;
  elementDrafts: ElementDraft[];
  invalidInputs: InvalidJobInputs;
}

export interface DeletedElement {
  jobId: string;
  element: JobElement;
  index: number;
  draft: ElementDraft | null;
}

export type UndoEntry =
  | { type: 'jobReplaced'; snapshot: JobSnapshot }
  | { type: 'jobDeleted'; snapshot: JobSnapshot }
  | { type: 'elementDeleted'; deleted: DeletedElement }
  | { type: 'draftDiscarded'; draft: ElementDraft }
  | { type: 'priceItemDeleted'; item: PriceItem };

export interface UndoState {
  entry: UndoEntry | null;
}
