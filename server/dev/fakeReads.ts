import type { ReadResult } from '../src/features/ai/schemas.js';
import type {
  SpokenFoundation,
  SpokenLength,
  SpokenPier,
  SpokenSlab,
  SpokenSteps,
} from '../src/features/ai/spokenElements.js';

function createLength(value: number, unit: SpokenLength['unit']): SpokenLength {
  return { value, unit };
}

const GARAGE_SLAB: SpokenSlab = {
  type: 'slab',
  name: 'Garage',
  shape: 'rectangle',
  length: createLength(24, 'ft'),
  width: createLength(24, 'ft'),
  notchLength: null,
  notchWidth: null,
  diameter: null,
  thickness: createLength(4, 'in'),
  thickenedEdge: { width: createLength(12, 'in'), depth: createLength(12, 'in'), barCount: null },
  hasRebar: true,
  barNumber: 4,
  barSpacing: createLength(18, 'in'),
  crossBarSpacing: null,
  hasAnchorBolts: null,
  boltSpacing: null,
  hasGravel: null,
  gravelDepth: null,
  hasVaporBarrier: null,
  hasWireMesh: null,
};

const PLAIN_SLAB: SpokenSlab = {
  ...GARAGE_SLAB,
  thickenedEdge: null,
  hasRebar: null,
  barNumber: null,
  barSpacing: null,
};

const HOUSE_FOUNDATION: SpokenFoundation = {
  type: 'foundation',
  name: 'House',
  length: createLength(40, 'ft'),
  width: createLength(28, 'ft'),
  walls: [],
  isClosed: null,
  pops: [],
  footingWidth: createLength(16, 'in'),
  footingDepth: createLength(8, 'in'),
  isTrenchPoured: null,
  hasWall: true,
  wallHeight: createLength(4, 'ft'),
  wallThickness: createLength(8, 'in'),
  hasRebar: null,
  barNumber: null,
  horizontalBarCount: null,
  uprightSpacing: null,
  hasAnchorBolts: null,
  boltSpacing: null,
  interiorFootings: [],
};

const FRONT_STEPS: SpokenSteps = {
  type: 'steps',
  name: 'Front steps',
  flights: [
    {
      width: createLength(4, 'ft'),
      riserCount: 3,
      riserHeight: createLength(7, 'in'),
      treadDepth: createLength(11, 'in'),
      landingLength: null,
      baseThickness: null,
      supportType: null,
    },
  ],
};

const PIERS: SpokenPier = {
  type: 'pier',
  name: null,
  pierCount: 6,
  shape: null,
  size: createLength(12, 'in'),
  depth: createLength(4, 'ft'),
  hasRebar: null,
  barNumber: null,
  verticalBarCount: null,
  tieSpacing: null,
};

const GARAGE_TRANSCRIPT =
  'Twenty-four by twenty-four garage, four inches, number four bar at eighteen, twelve by twelve thickened edge.';

export const FAKE_READS = {
  slab: { transcript: GARAGE_TRANSCRIPT, elements: [GARAGE_SLAB] },
  allTypes: {
    transcript: [
      GARAGE_TRANSCRIPT,
      'House is forty by twenty-eight, sixteen by eight footing, four-foot wall, eight inches thick.',
      'Front steps four feet wide, three seven-inch risers, eleven-inch treads.',
      'Six twelve-inch piers four feet deep.',
    ].join(' '),
    elements: [GARAGE_SLAB, HOUSE_FOUNDATION, FRONT_STEPS, PIERS],
  },
  incomplete: {
    transcript:
      'Twenty-four by twenty-four garage, thirty inches thick. Patio sixteen feet long, four inches.',
    elements: [
      { ...PLAIN_SLAB, thickness: createLength(30, 'in') },
      { ...PLAIN_SLAB, name: 'Patio', length: createLength(16, 'ft'), width: null },
    ],
  },
  nothingUnderstood: { transcript: 'Call me back after lunch.', elements: [] },
} satisfies Record<string, ReadResult>;
