import { z } from 'zod';
import type { JobElement, SlabShape } from '../../api/generated/types.gen';
import { zPourNumber } from '../../api/generated/zod.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { createEmptySlabForm, createSlabForm } from './slab/createSlabForm';
import { slabFormSchema } from './slab/slabForm';

/** An element as it is being typed. It is stored on every key and may be invalid. */
export const elementDraftSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  name: z.string(),
  pourNumber: zPourNumber,
  /** False until the user changes the form. Leaving such a draft discards it. */
  isEdited: z.boolean(),
  type: z.literal('slab'),
  form: slabFormSchema,
});

export type ElementDraft = z.infer<typeof elementDraftSchema>;

export type DraftOf<Type extends ElementDraft['type']> = Extract<ElementDraft, { type: Type }>;

interface SlabDraftOptions {
  id: string;
  jobId: string;
  name: string;
  shape: SlabShape;
  unitSystem: UnitSystem;
}

export function createSlabDraft({ shape, unitSystem, ...names }: SlabDraftOptions): ElementDraft {
  const form = createEmptySlabForm(shape, unitSystem);
  return { ...names, pourNumber: 1, isEdited: false, type: 'slab', form };
}

export function createDraftFromElement(
  element: JobElement,
  jobId: string,
  unitSystem: UnitSystem,
): ElementDraft {
  const { id, name, pourNumber } = element;
  if (element.type !== 'slab') throw new Error(`Element type "${element.type}" has no form.`);
  const form = createSlabForm(element.params, unitSystem);
  return { id, jobId, name, pourNumber, isEdited: false, type: 'slab', form };
}
