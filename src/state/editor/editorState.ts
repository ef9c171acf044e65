import { z } from 'zod';
import { type ElementDraft, elementDraftSchema } from '../../utils/job/forms/elementDraft';
import { type FieldInput, fieldInputSchema } from '../../utils/job/forms/fieldInput';
import { type ReviewDraft, reviewDraftSchema } from '../../utils/job/spoken/reviewDraft';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** Input that a job's field refused, by field name. The job keeps that field's last valid value. */
export type InvalidJobInputs = Record<string, string | FieldInput>;

export interface EditorState {
  formatVersion: typeof FORMAT_VERSION;
  elementDrafts: ElementDraft[];
  /** The drafts of each job's pending read. They are not unfinished elements of that job. */
  reviewDraftsByJobId: Record<string, ReviewDraft[]>;
  invalidInputsByJobId: Record<string, InvalidJobInputs>;
}

export const editorStateSchema: z.ZodType<EditorState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  elementDrafts: z.array(elementDraftSchema),
  reviewDraftsByJobId: z.record(z.string(), z.array(reviewDraftSchema)).default({}),
  invalidInputsByJobId: z.record(
    z.string(),
    z.record(z.string(), z.union([z.string(), fieldInputSchema])),
  ),
});
