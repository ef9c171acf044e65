import type { Drawing } from '../../../src/utils/drawing/drawing';
import { createTextBox, doBoxesOverlap } from '../../../src/utils/drawing/orientedBox';
import { listTextEntities } from './drawingFixtures';

/** The text of each label that leaves the frame or overlaps another label. */
export function listFaultyLabels(drawing: Drawing): string[] {
  const { bounds, pointsPerFoot } = drawing.frame;
  const labels = listTextEntities(drawing).map((entity) => ({
    text: entity.text,
    box: createTextBox(entity, pointsPerFoot),
  }));
  return labels
    .filter(
      ({ box }) =>
        box.bounds.minX < bounds.minX ||
        box.bounds.maxX > bounds.maxX ||
        box.bounds.minY < bounds.minY ||
        box.bounds.maxY > bounds.maxY ||
        labels.some((other) => other.box !== box && doBoxesOverlap(other.box, box)),
    )
    .map(({ text }) => text);
}

export function hasNonFiniteNumber(value: unknown): boolean {
  if (typeof value === 'number') {
    return !Number.isFinite(value);
  }
  return (
    typeof value === 'object' && value !== null && Object.values(value).some(hasNonFiniteNumber)
  );
}
