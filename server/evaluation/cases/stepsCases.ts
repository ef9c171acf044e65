import { createFeet, createInches, type EvaluationCase } from '../labels.js';

export const STEPS_CASES: EvaluationCase[] = [
  {
    description: 'Three steps, four feet wide, seven inch rise, eleven inch run.',
    expected: [
      {
        type: 'steps',
        flights: [
          {
            riserCount: 3,
            width: createFeet(4),
            riserHeight: createInches(7),
            treadDepth: createInches(11),
          },
        ],
      },
    ],
  },
  {
    description:
      'Front stoop poured solid, five wide, four risers at six and three quarters, with a four foot landing.',
    expected: [
      {
        type: 'steps',
        flights: [
          {
            supportType: 'solid',
            width: createFeet(5),
            riserCount: 4,
            riserHeight: createInches(6.75),
            landingLength: createFeet(4),
          },
        ],
      },
    ],
  },
  {
    description:
      'Garden stairs, two flights, both on grade and 42 inches wide. The first has six risers and the second has eight.',
    expected: [
      {
        type: 'steps',
        flights: [
          { supportType: 'onGrade', width: createInches(42), riserCount: 6 },
          { supportType: 'onGrade', width: createInches(42), riserCount: 8 },
        ],
      },
    ],
  },
  {
    description: 'Some steps at the back door.',
    expected: [{ type: 'steps', flights: [{}] }],
  },
  {
    description: '6 risers, 6\'-6" wide, 12" treads, 6" concrete base',
    expected: [
      {
        type: 'steps',
        flights: [
          {
            riserCount: 6,
            width: createInches(78),
            treadDepth: createInches(12),
            baseThickness: createInches(6),
          },
        ],
      },
    ],
  },
];
