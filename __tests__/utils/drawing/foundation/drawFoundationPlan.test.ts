import fc from 'fast-check';
import type { FoundationParams, Pop } from '../../../../src/utils/api/generated/types.gen';
import type { Drawing } from '../../../../src/utils/drawing/drawing';
import {
  drawFoundationPlan,
  type PlanStatus,
} from '../../../../src/utils/drawing/foundation/drawFoundationPlan';
import { convertToViewport } from '../../../../src/utils/drawing/frame';
import { findNearestTargetId } from '../../../../src/utils/drawing/hitTest';
import { getPointBounds } from '../../../../src/utils/geometry/bounds';
import { createFoundation, createSegment, parsePoints } from '../../../fixtures/elements';
import { createContext, listLayerEntities, listTexts } from '../drawingFixtures';
import { hasNonFiniteNumber, listFaultyLabels } from '../labelFaults';

const POP_OUT: Pop = { type: 'out', offsetFt: 15, widthFt: 10, depthFt: 2 };

function drawPlan(overrides: Partial<FoundationParams>, status?: PlanStatus): Drawing {
  return drawFoundationPlan(createFoundation(overrides).params, createContext(), status);
}

function createWallsWithPop(angleDeg: number) {
  return [40, 28, 40, 28].map((lengthFt, index) =>
    createSegment(lengthFt, angleDeg, index === 0 ? [POP_OUT] : []),
  );
}

function getTargetPoints({ entities }: Drawing, targetId: string) {
  return entities.flatMap((entity) =>
    entity.type === 'polyline' && entity.targetId === targetId ? entity.contour.outline : [],
  );
}

test('dimensions the length and width of a rectangle', () => {
  expect(listTexts(drawPlan({}), 'dimension')).toEqual([`40'-0"`, `28'-0"`]);
});

test('numbers the walls', () => {
  expect(listTexts(drawPlan({}), 'corner')).toEqual(['1', '2', '3', '4']);
});

test('includes a pop in its wall', () => {
  const drawing = drawPlan({ segments: createWallsWithPop(90) });
  expect(getTargetPoints(drawing, 'edge:0')).toEqual(parsePoints('0,0 15,0 15,-2 25,-2 25,0 40,0'));
});

test('draws a pop-out of a clockwise outline to the outside', () => {
  const drawing = drawPlan({ segments: createWallsWithPop(-90) });
  expect(getTargetPoints(drawing, 'pop:0:0')).toEqual(parsePoints('15,0 15,2 25,2 25,0'));
});

test('selects the wall when its pop is pressed', () => {
  const drawing = drawPlan({ segments: createWallsWithPop(90) });
  const point = convertToViewport({ x: 20, y: -2 }, drawing.frame);
  expect(findNearestTargetId(drawing, point)).toBe('edge:0');
});

test('dimensions the gap of an outline that does not close', () => {
  const segments = [40, 28, 40, 25].map((lengthFt) => createSegment(lengthFt));
  expect(listTexts(drawPlan({ segments }), 'dimension')).toContain(`3'-0" gap`);
});

test('draws no gap for an open wall', () => {
  const segments = [createSegment(40), createSegment(28)];
  expect(listLayerEntities(drawPlan({ segments, isClosed: false }), 'gap')).toEqual([]);
});

test('shows a question mark for an unknown length', () => {
  const drawing = drawPlan({}, { unknownTargetIds: ['edge:0'], isInvalid: false });
  expect(listTexts(drawing, 'dimension')).toEqual(['?', `28'-0"`]);
});

test('draws no wall on a footing-only foundation', () => {
  expect(listLayerEntities(drawPlan({ wallHeightIn: 0 }), 'wall')).toEqual([]);
});

test('draws a footing without a wall inward from the dimensioned line', () => {
  const drawing = drawPlan({ wallHeightIn: 0, footingWidthIn: 24 });
  const footingEdges = listLayerEntities(drawing, 'hidden').flatMap((entity) =>
    entity.type === 'polyline' ? [getPointBounds(entity.contour.outline)] : [],
  );
  expect(footingEdges).toEqual([
    { minX: 0, minY: 0, maxX: 40, maxY: 28 },
    { minX: 2, minY: 2, maxX: 38, maxY: 26 },
  ]);
});

test('centers a single interior footing', () => {
  const drawing = drawPlan({ interiorFootings: [{ lengthFt: 20, widthIn: 24, depthIn: 8 }] });
  expect(getPointBounds(getTargetPoints(drawing, 'interiorFooting:0'))).toEqual({
    minX: 10,
    maxX: 30,
    minY: 13,
    maxY: 15,
  });
});

test('draws any input with finite numbers and separate labels', () => {
  const lengthFt = fc.integer({ min: 0, max: 60 });
  const pop = fc.record({
    type: fc.constantFrom<Pop['type']>('out', 'in'),
    offsetFt: lengthFt,
    widthFt: lengthFt,
    depthFt: lengthFt,
  });
  const segment = fc.record({
    lengthFt,
    angleDeg: fc.constantFrom(90, -90, 45, 0, 180, 170),
    pops: fc.array(pop, { maxLength: 2 }),
  });
  const interiorFootings = [{ lengthFt: 20, widthIn: 16, depthIn: 8 }];
  fc.assert(
    fc.property(fc.array(segment, { maxLength: 8 }), fc.boolean(), (segments, isClosed) => {
      const drawing = drawPlan({ segments, isClosed, interiorFootings });
      expect(hasNonFiniteNumber(drawing)).toBe(false);
      expect(listFaultyLabels(drawing)).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
