import { z } from 'zod';
import { type ElementDraft, elementDraftSchema } from '../../utils/job/forms/elementDraft';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** Text that a job's field refused, by field name. The job keeps that field's last valid value. */
export type InvalidJobText = Record<string, string>;

export interface EditorState {
  formatVersion: typeof FORMAT_VERSION;
  elementDrafts: ElementDraft[];
  invalidTextByJobId: Record<string, InvalidJobText>;
}

export const editorStateSchema: z.ZodType<EditorState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  elementDrafts: z.array(elementDraftSchema),
  invalidTextByJobId: z.record(z.string(), z.record(z.string(), z.string())),
});
