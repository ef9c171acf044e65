import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';

export interface EditorActions {
  onChange: (draft: ElementDraft) => void;
  onCommit: (element: JobElement) => void;
  onBack: () => void;
}

/** The props of the editor of one element type. */
export interface EditorProps<Type extends ElementDraft['type']> {
  draft: Extract<ElementDraft, { type: Type }>;
  job: Job;
  actions: EditorActions;
}
