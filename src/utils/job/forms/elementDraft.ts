import { z } from 'zod';
import type { JobElement } from '../../api/generated/types.gen';
import { zPourNumber } from '../../api/generated/zod.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { DEFAULT_POUR_NUMBER } from '../defaults';
import { createEmptyFoundationForm, createFoundationForm } from './foundation/createFoundationForm';
import { foundationFormSchema } from './foundation/foundationForm';
import { createEmptyPierForm, createPierForm } from './pier/createPierForm';
import { pierFormSchema } from './pier/pierForm';
import { createEmptySlabForm, createSlabForm } from './slab/createSlabForm';
import { slabFormSchema } from './slab/slabForm';
import { createEmptyStepsForm, createStepsForm } from './steps/createStepsForm';
import { stepsFormSchema } from './steps/stepsForm';

const draftBaseSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  name: z.string(),
  pourNumber: zPourNumber,
  /** False until the user changes the form. Leaving such a draft discards it. */
  isEdited: z.boolean(),
});

/** An element as it is being typed. It is stored on every key and may be invalid. */
export const elementDraftSchema = z.discriminatedUnion('type', [
  draftBaseSchema.extend({ type: z.literal('slab'), form: slabFormSchema }),
  draftBaseSchema.extend({ type: z.literal('foundation'), form: foundationFormSchema }),
  draftBaseSchema.extend({ type: z.literal('steps'), form: stepsFormSchema }),
  draftBaseSchema.extend({ type: z.literal('pier'), form: pierFormSchema }),
]);

export type ElementDraft = z.infer<typeof elementDraftSchema>;

export type DraftOf<Type extends ElementDraft['type']> = Extract<ElementDraft, { type: Type }>;

interface EmptyDraftOptions {
  id: string;
  jobId: string;
  name: string;
  type: JobElement['type'];
  unitSystem: UnitSystem;
}

export function createEmptyDraft({ type, unitSystem, ...names }: EmptyDraftOptions): ElementDraft {
  const base = { ...names, pourNumber: DEFAULT_POUR_NUMBER, isEdited: false };
  switch (type) {
    case 'slab':
      return { ...base, type, form: createEmptySlabForm('rectangle', unitSystem) };
    case 'foundation':
      return { ...base, type, form: createEmptyFoundationForm(unitSystem) };
    case 'steps':
      return { ...base, type, form: createEmptyStepsForm(unitSystem) };
    case 'pier':
      return { ...base, type, form: createEmptyPierForm(unitSystem) };
  }
}

export function createDraftFromElement(
  { id, name, pourNumber, type, params }: JobElement,
  jobId: string,
  unitSystem: UnitSystem,
): ElementDraft {
  const base = { id, jobId, name, pourNumber, isEdited: false };
  switch (type) {
    case 'slab':
      return { ...base, type, form: createSlabForm(params, unitSystem) };
    case 'foundation':
      return { ...base, type, form: createFoundationForm(params, unitSystem, pourNumber) };
    case 'steps':
      return { ...base, type, form: createStepsForm(params) };
    case 'pier':
      return { ...base, type, form: createPierForm(params) };
  }
}
