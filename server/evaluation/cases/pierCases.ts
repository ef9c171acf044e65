import { createFeet, createInches, type EvaluationCase } from '../labels.js';

export const PIER_CASES: EvaluationCase[] = [
  {
    description: 'Nine sauna tubes, ten inch, forty-two deep.',
    expected: [
      {
        type: 'pier',
        pierCount: 9,
        shape: 'round',
        size: createInches(10),
        depth: createInches(42),
      },
    ],
  },
  {
    description:
      'Four drilled caissons, twenty-four inch, twelve feet deep, six number sixes with number three ties at twelve.',
    expected: [
      {
        type: 'pier',
        pierCount: 4,
        shape: 'round',
        size: createInches(24),
        depth: createFeet(12),
        hasRebar: true,
        barNumber: 6,
        verticalBarCount: 6,
        tieSpacing: createInches(12),
      },
    ],
  },
  {
    description: 'Three spot footings, 30 by 30, 12 inches deep, no steel.',
    expected: [
      {
        type: 'pier',
        pierCount: 3,
        shape: 'square',
        size: createInches(30),
        depth: createInches(12),
        hasRebar: false,
      },
    ],
  },
  {
    description: 'Five sixteen-inch peers three feet deep and two eighteen-inch five feet deep.',
    expected: [
      { type: 'pier', pierCount: 5, size: createInches(16), depth: createFeet(3) },
      { type: 'pier', pierCount: 2, size: createInches(18), depth: createFeet(5) },
    ],
  },
  {
    description: 'A pier with four number eights.',
    expected: [{ type: 'pier', pierCount: 1, hasRebar: true, verticalBarCount: 4, barNumber: 8 }],
  },
];
