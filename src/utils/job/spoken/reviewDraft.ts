import { z } from 'zod';
import type { SpokenElement } from '../../api/generated/types.gen';
import { zName } from '../../api/generated/zod.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { DEFAULT_POUR_NUMBER } from '../defaults';
import { elementDraftSchema, type ElementDraft } from '../forms/elementDraft';
import { assumedValuesSchema, createValueResolver, type ResolveValue } from './assumedValues';
import { convertFoundation } from './convertFoundation';
import { convertPier } from './convertPier';
import { convertSlab } from './convertSlab';
import { convertSteps } from './convertSteps';
import { findBarSize } from './spokenValues';

/** A draft made from a description. It is not part of its job until the user adds it. */
export const reviewDraftSchema = z.object({
  draft: elementDraftSchema,
  assumedValues: assumedValuesSchema,
  /** The described bar number, if it is not a `BarSize`. */
  unsupportedBarNumber: z.number().optional(),
  isSelected: z.boolean(),
});

export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

interface ReviewDraftOptions {
  id: string;
  jobId: string;
  name: string;
  unitSystem: UnitSystem;
}

function convertElement(
  element: SpokenElement,
  { unitSystem, ...names }: ReviewDraftOptions,
  resolveValue: ResolveValue,
): ElementDraft {
  const base = { ...names, pourNumber: DEFAULT_POUR_NUMBER, isEdited: true };
  switch (element.type) {
    case 'slab':
      return { ...base, type: 'slab', form: convertSlab(element, unitSystem, resolveValue) };
    case 'foundation': {
      const form = convertFoundation(element, unitSystem, resolveValue);
      return { ...base, type: 'foundation', form };
    }
    case 'steps':
      return { ...base, type: 'steps', form: convertSteps(element, unitSystem, resolveValue) };
    case 'pier':
      return { ...base, type: 'pier', form: convertPier(element, unitSystem, resolveValue) };
  }
}

function findUnsupportedBarNumber(element: SpokenElement): number | undefined {
  if (element.type === 'steps' || element.barNumber === null) return undefined;
  return findBarSize(element.barNumber) ? undefined : element.barNumber;
}

/** An unsaid value takes the editor's default, or stays empty. No value is moved into its range. */
export function createReviewDraft(
  element: SpokenElement,
  options: ReviewDraftOptions,
): ReviewDraft {
  const { resolveValue, assumedValues } = createValueResolver();
  return {
    draft: convertElement(element, options, resolveValue),
    assumedValues,
    unsupportedBarNumber: findUnsupportedBarNumber(element),
    isSelected: true,
  };
}

/** Returns the capitalized name of `element`, or null if it has no valid name. */
export function getSpokenName({ name }: SpokenElement): string | null {
  const text = name?.trim() ?? '';
  const capitalizedText = text.charAt(0).toUpperCase() + text.slice(1);
  return text && zName.safeParse(capitalizedText).success ? capitalizedText : null;
}
