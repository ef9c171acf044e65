import fc from 'fast-check';
import type { Drawing } from '../../../src/utils/drawing/drawing';
import { createContext, listTextEntities } from './drawingFixtures';

export const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

/** From the smallest canvas of an editor to a detail on a plan sheet. */
export const sectionContexts = fc.constantFrom(
  ...(['imperial', 'metric'] as const).flatMap((unitSystem) => [
    createContext(288, 130, unitSystem),
    createContext(288, 170, unitSystem),
    createContext(358, 240, unitSystem),
    createContext(700, 500, unitSystem),
  ]),
);

export function listLabelTexts(drawing: Drawing): string[] {
  return listTextEntities(drawing).map(({ text }) => text);
}

export function listLabelTargetIds(drawing: Drawing) {
  return listTextEntities(drawing).map(({ targetId }) => targetId);
}
