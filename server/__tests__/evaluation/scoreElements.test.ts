import { expect, it } from 'vitest';
import { createFeet, createInches, type ElementLabel } from '../../evaluation/labels.js';
import { countOutcomesByField, scoreElements } from '../../evaluation/scoreElements.js';

function getOutcomes(expected: ElementLabel[], actual: ElementLabel[]) {
  return Object.fromEntries(
    scoreElements(expected, actual).map(({ path, outcome }) => [path, outcome]),
  );
}

it.each([
  ['correct', createFeet(2), createInches(24)],
  ['wrong', createFeet(2), createInches(2)],
  ['wrong', createInches(4), createInches(4.0625)],
  ['missed', createFeet(2), null],
  ['invented', null, createFeet(2)],
])('reports %s for the label %j and the output %j', (outcome, expected, actual) => {
  const outcomes = getOutcomes(
    [{ type: 'slab', width: expected }],
    [{ type: 'slab', width: actual }],
  );
  expect(outcomes['slab.0.width']).toBe(outcome);
});

it('distinguishes false from unsaid', () => {
  const outcomes = getOutcomes([{ type: 'slab' }], [{ type: 'slab', hasRebar: false }]);
  expect(outcomes['slab.0.hasRebar']).toBe('invented');
});

it('skips fields that are unsaid on both sides', () => {
  expect(
    getOutcomes([{ type: 'foundation' }], [{ type: 'foundation', width: null, pops: [] }]),
  ).toEqual({ 'foundation.0': 'correct' });
});

it('skips names', () => {
  expect(getOutcomes([{ type: 'slab' }], [{ type: 'slab', name: 'Patio' }])).toEqual({
    'slab.0': 'correct',
  });
});

it('scores a thickened edge without dimensions', () => {
  const outcomes = getOutcomes([{ type: 'slab', thickenedEdge: {} }], [{ type: 'slab' }]);
  expect(outcomes['slab.0.thickenedEdge']).toBe('missed');
});

it('pairs elements by type when one is missing', () => {
  expect(
    getOutcomes(
      [{ type: 'slab' }, { type: 'pier', pierCount: 6 }],
      [{ type: 'pier', pierCount: 6 }],
    ),
  ).toEqual({ 'slab.0': 'missed', 'pier.0': 'correct', 'pier.0.pierCount': 'correct' });
});

it('sums the outcomes of a field across list indexes', () => {
  const scores = scoreElements(
    [{ type: 'steps', flights: [{ riserCount: 3 }, { riserCount: 5 }] }],
    [{ type: 'steps', flights: [{ riserCount: 3 }, { riserCount: 4 }] }],
  );
  expect(countOutcomesByField(scores)['steps.flights.riserCount']).toEqual({
    correct: 1,
    wrong: 1,
    missed: 0,
    invented: 0,
  });
});
