import type { SlabParams } from '../../../src/utils/api/generated/types.gen';
import { convertToViewport } from '../../../src/utils/drawing/frame';
import { findNearestTargetId } from '../../../src/utils/drawing/hitTest';
import { drawSlabPlan } from '../../../src/utils/drawing/slab/drawSlabPlan';
import { createCircleContour } from '../../../src/utils/geometry/shapes';
import { createContext, createRectangle } from './drawingFixtures';

/** The scale is 8.4 pt per foot for a 30 × 20 ft rectangle. */
function findTargetAt(slab: SlabParams, xFt: number, yFt: number) {
  const drawing = drawSlabPlan(slab, createContext());
  return findNearestTargetId(drawing, convertToViewport({ x: xFt, y: yFt }, drawing.frame));
}

test('finds an edge from 25 pt away', () => {
  expect(findTargetAt(createRectangle(30, 20), 27, 10)).toBe('edge:1');
});

test('prefers the nearer of two edges', () => {
  expect(findTargetAt(createRectangle(30, 20), 28, 19)).toBe('edge:2');
});

test('finds an edge through its dimension', () => {
  expect(findTargetAt(createRectangle(30, 20), -5, 10)).toBe('edge:3');
});

test('finds nothing far from every target', () => {
  expect(findTargetAt(createRectangle(30, 20), 15, 10)).toBeNull();
});

test('finds a cutout from its center', () => {
  const cutouts = [createCircleContour({ x: 15, y: 10 }, 12)];
  expect(findTargetAt(createRectangle(30, 20, { cutouts }), 15, 10)).toBe('cutout:0');
});

test('prefers a corner to the edges that meet at it', () => {
  expect(findTargetAt(createRectangle(30, 20, { shape: 'polygon' }), 29.5, 0)).toBe('corner:1');
});

test('finds a curved edge at its crown', () => {
  const slab = createRectangle(30, 20, { shape: 'polygon', arcs: [{ edgeIndex: 1, bulge: 1 }] });
  expect(findTargetAt(slab, 39, 10)).toBe('edge:1');
});
