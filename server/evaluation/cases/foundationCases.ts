import { createFeet, createInches, type EvaluationCase } from '../labels.js';

export const FOUNDATION_CASES: EvaluationCase[] = [
  {
    description:
      'Stem wall twenty-eight by forty, sixteen by eight footing, eight inch wall two feet tall.',
    expected: [
      {
        type: 'foundation',
        length: createFeet(28),
        width: createFeet(40),
        footingWidth: createInches(16),
        footingDepth: createInches(8),
        hasWall: true,
        wallThickness: createInches(8),
        wallHeight: createFeet(2),
      },
    ],
  },
  {
    description:
      'Eighty linear feet of footer, twenty by ten, trench poured, no wall, two number fives continuous.',
    expected: [
      {
        type: 'foundation',
        walls: [{ length: createFeet(80) }],
        isClosed: false,
        footingWidth: createInches(20),
        footingDepth: createInches(10),
        isTrenchPoured: true,
        hasWall: false,
        hasRebar: true,
        barNumber: 5,
        horizontalBarCount: 2,
      },
    ],
  },
  {
    description:
      'Frost wall 32 by 26, 48 tall, 6 thick, half-inch bar, two in the footing and three in the wall, verts at 24, anchor bolts at 4 feet.',
    expected: [
      {
        type: 'foundation',
        length: createFeet(32),
        width: createFeet(26),
        hasWall: true,
        wallHeight: createInches(48),
        wallThickness: createInches(6),
        hasRebar: true,
        barNumber: 4,
        horizontalBarCount: 5,
        uprightSpacing: createInches(24),
        hasAnchorBolts: true,
        boltSpacing: createFeet(4),
      },
    ],
  },
  {
    description:
      'Foundation fifty by thirty with a bump-out on the fifty foot side, twelve wide, three deep, ten feet from the corner.',
    expected: [
      {
        type: 'foundation',
        length: createFeet(50),
        width: createFeet(30),
        pops: [
          {
            direction: 'out',
            wallNumber: 1,
            offset: createFeet(10),
            width: createFeet(12),
            depth: createFeet(3),
          },
        ],
      },
    ],
  },
  {
    description:
      'Footings for an addition: go fourteen feet, turn left, twenty feet, left again, fourteen feet, and leave it open at the house.',
    expected: [
      {
        type: 'foundation',
        walls: [
          { length: createFeet(14), turn: 'left' },
          { length: createFeet(20), turn: 'left' },
          { length: createFeet(14) },
        ],
        isClosed: false,
      },
    ],
  },
  {
    description:
      'Forty-four by thirty foundation, one interior footing forty-two feet long, eighteen by ten, and a recessed entry six wide by four deep.',
    expected: [
      {
        type: 'foundation',
        length: createFeet(44),
        width: createFeet(30),
        interiorFootings: [
          { length: createFeet(42), width: createInches(18), depth: createInches(10) },
        ],
        pops: [{ direction: 'in', width: createFeet(6), depth: createFeet(4) }],
      },
    ],
  },
  {
    description:
      'Stem well, three feet high, runs twenty feet, forty-five degrees right, then twelve feet and stops, open ended.',
    expected: [
      {
        type: 'foundation',
        walls: [
          { length: createFeet(20), turn: 'right', turnAngleDeg: 45 },
          { length: createFeet(12) },
        ],
        isClosed: false,
        hasWall: true,
        wallHeight: createFeet(3),
      },
    ],
  },
];
