import { describe, expect, it } from 'vitest';
import { findNearestPlace } from '../../../src/features/places/findNearestPlace.js';

describe('findNearestPlace', () => {
  it('names the town that contains the position', () => {
    expect(findNearestPlace(43.62, -116.21)?.label).toBe('Boise, ID');
  });

  it('names a large city on its outskirts', () => {
    expect(findNearestPlace(33.64, -112.02)?.label).toBe('Phoenix, AZ');
  });

  it('names a town 70 km away', () => {
    expect(findNearestPlace(71.92, -156.79)?.label).toMatch(/, AK$/);
  });

  it('returns null 90 km from the nearest town', () => {
    expect(findNearestPlace(72.1, -156.79)).toBeNull();
  });
});
