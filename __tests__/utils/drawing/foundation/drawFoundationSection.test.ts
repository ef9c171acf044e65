import fc from 'fast-check';
import type { FoundationParams } from '../../../../src/utils/api/generated/types.gen';
import type { Drawing } from '../../../../src/utils/drawing/drawing';
import { drawFoundationSection } from '../../../../src/utils/drawing/foundation/drawFoundationSection';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';
import { createFoundation } from '../../../fixtures/elements';
import { createContext, listLayerEntities, listTextEntities, listTexts } from '../drawingFixtures';
import { hasNonFiniteNumber, listFaultyLabels } from '../labelFaults';

function drawSection(overrides: Partial<FoundationParams>, context = createContext()): Drawing {
  return drawFoundationSection(createFoundation(overrides).params, context);
}

test('dimensions the footing and the wall', () => {
  expect(listTexts(drawSection({}), 'dimension')).toEqual(['16"', '8"', '24"', '8"']);
});

test('notes the steel from top to bottom', () => {
  expect(listTexts(drawSection({}), 'note')).toEqual([
    'Bolts at 72"',
    '(1) #4 in wall',
    '#4 uprights at 48"',
    '(2) #4 in footing',
  ]);
});

test.each([0, 1, 2, 3, 50])('draws each of %i horizontal bars', (horizontalBarCount) => {
  const bars = drawSection({ horizontalBarCount }).entities.filter(({ type }) => type === 'circle');
  expect(bars).toHaveLength(horizontalBarCount);
});

test('puts every bar in the footing when there is no wall', () => {
  expect(listTexts(drawSection({ wallHeightIn: 0 }), 'note')).toEqual([
    'Bolts at 72"',
    '(3) #4 in footing',
  ]);
});

test('draws no bars without a bar size', () => {
  expect(listLayerEntities(drawSection({ barSize: null }), 'bar')).toEqual([]);
});

test('gives the full height of a wall that is drawn shortened', () => {
  expect(listTexts(drawSection({ wallHeightIn: 96 }), 'dimension')).toContain('96"');
});

test('notes the wall thickness on a short canvas', () => {
  expect(listTexts(drawSection({}, createContext(288, 130)), 'note')).toContain('8" wall');
});

test('labels all four sizes without overlap or clipping at any canvas size', () => {
  const sizes = fc.record({
    footingWidthIn: fc.integer({ min: 12, max: 48 }),
    footingDepthIn: fc.integer({ min: 6, max: 24 }),
    wallHeightIn: fc.integer({ min: 6, max: 120 }),
    wallThicknessIn: fc.integer({ min: 4, max: 12 }),
  });
  const contexts = fc
    .tuple(
      fc.integer({ min: 288, max: 398 }),
      fc.integer({ min: 130, max: 240 }),
      fc.constantFrom<UnitSystem>('imperial', 'metric'),
    )
    .map((contextArguments) => createContext(...contextArguments));
  fc.assert(
    fc.property(sizes, contexts, (overrides, context) => {
      const drawing = drawSection(overrides, context);
      expect(hasNonFiniteNumber(drawing)).toBe(false);
      expect(listFaultyLabels(drawing)).toEqual([]);
      expect(listTextEntities(drawing).map(({ targetId }) => targetId)).toEqual(
        expect.arrayContaining(Object.keys(overrides)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
