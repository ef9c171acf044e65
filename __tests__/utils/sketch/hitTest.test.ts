import { describe, expect, it } from '@jest/globals';
import { findNearestCorner, findNearestEdge } from '../../../src/utils/sketch/hitTest';
import { parseSketch, RECTANGLE_POINTS } from '../../fixtures/sketches';

const SKETCH = parseSketch(RECTANGLE_POINTS, { arcs: [{ edgeIndex: 1, bulge: 1 }] });

describe('hit testing', () => {
  it('finds the nearest of several corners in range', () => {
    expect(findNearestCorner(SKETCH, { x: 19, y: 6 }, 10)).toBe(2);
  });

  it('finds an arc on its curve', () => {
    expect(findNearestEdge(SKETCH, { x: 25.5, y: 5 }, 1)).toBe(1);
  });

  it('finds no edge on the chord of an arc', () => {
    expect(findNearestEdge(SKETCH, { x: 20, y: 5 }, 1)).toBeNull();
  });
});
