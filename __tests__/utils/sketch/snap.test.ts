import { describe, expect, it } from '@jest/globals';
import { getSnapStepFt, snapCorner } from '../../../src/utils/sketch/snap';
import { parseSketch } from '../../fixtures/sketches';

describe('snapCorner', () => {
  const offGridRectangle = parseSketch('0,0 20.3,0 20.3,10.3 0,10.3');

  it.each([
    ['the grid away from any guide', { x: 25.2, y: 16.9 }, { x: 25, y: 17 }],
    ['a square corner off the grid', { x: 20, y: 10 }, { x: 20.3, y: 10.3 }],
    ['a 90° guide', { x: 20.6, y: 14.2 }, { x: 20.3, y: 14 }],
    ['a 45° guide', { x: 30.4, y: 10.5 }, { x: 30.6, y: 10.3 }],
  ])('snaps to %s', (_, point, expected) => {
    expect(snapCorner(offGridRectangle, 2, point, 1).point).toEqual(expected);
  });

  it('restores the square corner of a tilted rectangle', () => {
    const tilted = parseSketch('0,0 8,6 7,12 -3,4');
    expect(snapCorner(tilted, 2, { x: 5.3, y: 10.2 }, 2).point).toEqual({ x: 5, y: 10 });
  });

  it('keeps its snapId within one grid cell', () => {
    const getSnapId = (x: number) => snapCorner(offGridRectangle, 2, { x, y: 17 }, 1).snapId;
    expect(getSnapId(25.2)).toBe(getSnapId(24.8));
  });
});

describe('getSnapStepFt', () => {
  it.each([
    [100, 'imperial', 1 / 12],
    [14, 'imperial', 0.5],
    [0.01, 'imperial', 50],
    [14, 'metric', 0.25 / 0.3048],
  ] as const)('at %d pt per foot in %s is %d ft', (pointsPerFoot, unitSystem, expectedFt) => {
    expect(getSnapStepFt(pointsPerFoot, unitSystem)).toBe(expectedFt);
  });
});
