import type { Job } from '../../src/utils/api/generated/types.gen';
import { createJobWith, createPolygonSlab } from '../fixtures/elements';
import takeoffCases from '../fixtures/takeoffCases.json';

/** Its area is a fraction that does not reduce. `valueOf()` on Hermes reads it as −14.47 ft². */
const sketchedSlab = createPolygonSlab(
  '0,0 20.123456781,0.3141592653 19.87654321,14.7182818 0.1,14',
);

export const jobs: Job[] = [
  ...takeoffCases.map(({ job }) => job as Job),
  createJobWith([sketchedSlab], { name: 'Sketched slab' }),
];
