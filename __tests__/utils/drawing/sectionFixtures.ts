import fc from 'fast-check';
import type { Drawing } from '../../../src/utils/drawing/drawing';
import { createTextBox, doBoxesOverlap } from '../../../src/utils/drawing/orientedBox';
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

/** The text of each label that leaves the frame or overlaps a later label. */
export function listObscuredLabels(drawing: Drawing): string[] {
  const { bounds, pointsPerFoot } = drawing.frame;
  const labels = listTextEntities(drawing).map((entity) => ({
    text: entity.text,
    box: createTextBox(entity, pointsPerFoot),
  }));
  return labels
    .filter(
      ({ box }, index) =>
        box.bounds.minX < bounds.minX ||
        box.bounds.maxX > bounds.maxX ||
        box.bounds.minY < bounds.minY ||
        box.bounds.maxY > bounds.maxY ||
        labels.slice(index + 1).some((other) => doBoxesOverlap(box, other.box)),
    )
    .map(({ text }) => text);
}
