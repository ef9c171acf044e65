import {
  drawOutlinePreview,
  type OutlinePreview,
} from '../../../src/utils/drawing/drawOutlinePreview';
import {
  createContext,
  createPolygon,
  createRectangle,
  listLayerEntities,
  listTextEntities,
  listTexts,
} from './drawingFixtures';

function drawPreview(overrides: Partial<OutlinePreview>) {
  return drawOutlinePreview(
    {
      ...createRectangle(30, 20),
      isClosed: true,
      unknownTargetIds: [],
      isInvalid: false,
      ...overrides,
    },
    createContext(),
  );
}

test('an unknown dimension reads "?"', () => {
  expect(listTexts(drawPreview({ unknownTargetIds: ['edge:3'] }), 'dimension')).toEqual([
    `30'-0"`,
    '?',
  ]);
});

test('a rectangle with an unknown side has no diagonal', () => {
  expect(listLayerEntities(drawPreview({ unknownTargetIds: ['edge:3'] }), 'diagonal')).toEqual([]);
});

test('an open outline has no closing edge', () => {
  const drawing = drawPreview({
    ...createPolygon([
      [0, 0],
      [10, 0],
      [10, 8],
    ]),
    isClosed: false,
  });
  expect(listLayerEntities(drawing, 'outline').map((entity) => entity.targetId)).toEqual([
    'edge:0',
    'edge:1',
  ]);
});

test('an invalid outline is on the invalid layer', () => {
  expect(listLayerEntities(drawPreview({ isInvalid: true }), 'invalidOutline')).toHaveLength(4);
});

test('a clockwise outline has its dimensions outside', () => {
  const drawing = drawPreview(
    createPolygon([
      [0, 0],
      [0, 12],
      [16, 0],
    ]),
  );
  const leftLabel = listTextEntities(drawing).find((text) => text.targetId === 'edge:0');
  expect(leftLabel?.center.x).toBeLessThan(0);
});

test('an empty outline draws nothing', () => {
  expect(drawPreview({ outline: [] }).entities).toEqual([]);
});

test('coincident points give finite coordinates', () => {
  // JSON writes NaN and Infinity as null.
  expect(
    JSON.stringify(
      drawPreview(
        createPolygon([
          [2, 2],
          [2, 2],
          [2, 2],
        ]),
      ),
    ),
  ).not.toContain('null');
});
