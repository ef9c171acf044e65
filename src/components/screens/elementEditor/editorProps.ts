import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { DraftOf, ElementDraft } from '../../../utils/job/forms/elementDraft';

export interface EditorActions {
  onChange: (draft: ElementDraft) => void;
  /** As `onChange`, for a draft without the list entry `entryName`. It offers Undo. */
  onRemove: (draft: ElementDraft, entryName: string) => void;
  onCommit: (element: JobElement) => void;
  onBack: () => void;
  /** The Undo offer of the last removal, until the next change. */
  undoOffer: { entryName: string; onUndo: () => void; onDismiss: () => void } | null;
}

/** The props of the editor of one element type. */
export interface EditorProps<Type extends ElementDraft['type']> {
  draft: DraftOf<Type>;
  job: Job;
  actions: EditorActions;
}
