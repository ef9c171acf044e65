import type { Job } from '../../src/utils/api/generated/types.gen';
import { createJobWith, createPolygonSlab } from '../fixtures/elements';
import takeoffCases from '../fixtures/takeoffCases.json';

/** Unrounded coordinates give fractions that do not reduce, with numerators above 2^63. */
const sketchedSlab = createPolygonSlab(
  '0,0 20.123456789,0.3141592653 19.87654321,14.7182818 0.1,14',
);

export const jobs: Job[] = [
  ...takeoffCases.map(({ job }) => job as Job),
  createJobWith([sketchedSlab], { name: 'Sketched slab' }),
];
