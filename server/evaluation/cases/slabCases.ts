import { createFeet, createInches, type EvaluationCase } from '../labels.js';

export const SLAB_CASES: EvaluationCase[] = [
  {
    description: 'Patio, twelve by sixteen, four inches thick.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(12),
        width: createFeet(16),
        thickness: createInches(4),
      },
    ],
  },
  {
    description: '30x40 shop, 6" thick, #5 @ 12 OC each way, 10 mil poly over 4" of rock',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(30),
        width: createFeet(40),
        thickness: createInches(6),
        hasRebar: true,
        barNumber: 5,
        barSpacing: createInches(12),
        hasVaporBarrier: true,
        hasGravel: true,
        gravelDepth: createInches(4),
      },
    ],
  },
  {
    description:
      'Sidewalk is sixty feet long, three foot six wide, three and a half thick, no rebar.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(60),
        width: createInches(42),
        thickness: createInches(3.5),
        hasRebar: false,
      },
    ],
  },
  {
    description: 'Round pad for a fire pit, seven foot radius, five inches, with remesh.',
    expected: [
      {
        type: 'slab',
        shape: 'circle',
        diameter: createFeet(14),
        thickness: createInches(5),
        hasWireMesh: true,
      },
    ],
  },
  {
    description:
      'L-shaped patio, twenty-eight by twenty overall with a ten by eight corner out, four inches.',
    expected: [
      {
        type: 'slab',
        shape: 'lShape',
        length: createFeet(28),
        width: createFeet(20),
        notchLength: createFeet(10),
        notchWidth: createFeet(8),
        thickness: createInches(4),
      },
    ],
  },
  {
    description:
      'Mono pour, twenty by twenty-two, five inch, turndown sixteen wide eighteen deep with two bars, J-bolts every six feet.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(20),
        width: createFeet(22),
        thickness: createInches(5),
        thickenedEdge: { width: createInches(16), depth: createInches(18), barCount: 2 },
        hasAnchorBolts: true,
        boltSpacing: createFeet(6),
      },
    ],
  },
  {
    description:
      'Driveway forty by eighteen, no wait, forty-five by eighteen, five inches, three-eighths bar at sixteen one way and twenty-four the other.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(45),
        width: createFeet(18),
        thickness: createInches(5),
        hasRebar: true,
        barNumber: 3,
        barSpacing: createInches(16),
        crossBarSpacing: createInches(24),
      },
    ],
  },
  {
    description: 'Slab 6 meters by 4.5 meters, 100 mil thick, sorry, 125 millimeters.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: { value: 6, unit: 'm' },
        width: { value: 4.5, unit: 'm' },
        thickness: { value: 125, unit: 'mm' },
      },
    ],
  },
  {
    description: 'Ten by ten shed pad, thirty inches thick.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(10),
        width: createFeet(10),
        thickness: createInches(30),
      },
    ],
  },
  {
    description: 'A walkway twenty-five feet long, four inches thick.',
    expected: [
      { type: 'slab', shape: 'rectangle', length: createFeet(25), thickness: createInches(4) },
    ],
  },
  {
    description:
      'About 600 square feet of driveway with a thickened edge, 4000 psi with fiber mesh, broom finish.',
    expected: [{ type: 'slab', thickenedEdge: {} }],
  },
  {
    description: 'Two AC pads, three by five, for inches thick.',
    expected: [
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(3),
        width: createFeet(5),
        thickness: createInches(4),
      },
      {
        type: 'slab',
        shape: 'rectangle',
        length: createFeet(3),
        width: createFeet(5),
        thickness: createInches(4),
      },
    ],
  },
];
