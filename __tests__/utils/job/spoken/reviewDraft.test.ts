import type { SpokenElement } from '../../../../src/utils/api/generated/types.gen';
import { createJob } from '../../../../src/utils/job/createJob';
import { setFieldInput } from '../../../../src/utils/job/forms/fieldPath';
import { readElementDraft } from '../../../../src/utils/job/forms/readElementDraft';
import { listDraftValues } from '../../../../src/utils/job/spoken/listDraftValues';
import {
  createReviewDraft,
  getSpokenName,
  type ReviewDraft,
} from '../../../../src/utils/job/spoken/reviewDraft';
import { calculateOrder } from '../../../../src/utils/takeoff/calculateOrder';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';
import {
  createLength,
  SPOKEN_FOUNDATION,
  SPOKEN_GARAGE,
  SPOKEN_PATIO,
  SPOKEN_PIERS,
} from '../../../fixtures/spokenDrafts';

const ID = '00000000-0000-4000-8000-000000000001';

function convertElement(element: SpokenElement, unitSystem: UnitSystem = 'imperial') {
  return createReviewDraft(element, { id: ID, jobId: ID, name: 'Draft', unitSystem });
}

function readElement(element: SpokenElement, unitSystem?: UnitSystem) {
  return readElementDraft(convertElement(element, unitSystem).draft);
}

function calculateExactYd(spokenElement: SpokenElement) {
  const { element } = readElement(spokenElement);
  return calculateOrder({ ...createJob(ID, 'Job'), elements: element ? [element] : [] }).exactYd;
}

function listAssumedPaths(reviewDraft: ReviewDraft) {
  return listDraftValues(reviewDraft, readElementDraft(reviewDraft.draft))
    .filter(({ isAssumed }) => isAssumed)
    .map(({ path }) => path);
}

describe('volumes', () => {
  test('a 24 × 24 ft garage with a 12 × 12 in edge is 9.4815 yd³', () => {
    // (576 ft² × 4 in + 96 ft × 12 in × 8 in) = 256 ft³
    expect(calculateExactYd(SPOKEN_GARAGE)).toBeCloseTo(9.4815, 4);
  });

  test('six 12 in piers, 4 ft deep, are 0.6981 yd³', () => {
    expect(calculateExactYd(SPOKEN_PIERS)).toBeCloseTo(0.6981, 4);
  });

  test('a straight 27 ft footing of 24 × 12 in without a wall is 2 yd³', () => {
    const footing = {
      ...SPOKEN_FOUNDATION,
      walls: [{ length: createLength(27, 'ft'), turn: null, turnAngleDeg: null }],
      footingWidth: createLength(2, 'ft'),
      footingDepth: createLength(12, 'in'),
      hasWall: false,
    };
    expect(calculateExactYd(footing)).toBeCloseTo(2, 4);
  });

  test('a 6 m × 400 cm × 100 mm slab is 3.1391 yd³', () => {
    const size = {
      length: createLength(6, 'm'),
      width: createLength(400, 'cm'),
      thickness: createLength(100, 'mm'),
    };
    expect(calculateExactYd({ ...SPOKEN_PATIO, ...size })).toBeCloseTo(3.1391, 4);
  });
});

describe('errors', () => {
  test('a thickness of 30 in is kept as an invalid field', () => {
    expect(readElement({ ...SPOKEN_PATIO, thickness: createLength(30, 'in') })).toMatchObject({
      element: null,
      fields: { 'size.thickness': { value: 30 } },
      errors: { 'size.thickness': { code: 'aboveRange' } },
    });
  });

  test('a missing width takes no default', () => {
    expect(readElement({ ...SPOKEN_PATIO, width: null })).toMatchObject({
      element: null,
      errors: { 'size.width': { code: 'required' } },
    });
  });

  test('a length that overflows in nanometers is out of range', () => {
    const { errors } = readElement({ ...SPOKEN_PATIO, length: createLength(1e308, 'ft') });
    expect(errors).toEqual({ 'size.length': { code: 'aboveRange' } });
  });

  test('steps without a flight require a width and a riser count', () => {
    const { errors } = readElement({ type: 'steps', name: null, flights: [] });
    expect(Object.keys(errors)).toEqual(['flights.0.widthFt', 'flights.0.riserCount']);
  });
});

describe('assumed values', () => {
  test('the garage assumes only its edge bars', () => {
    expect(listAssumedPaths(convertElement(SPOKEN_GARAGE))).toEqual(['edges.barCount']);
  });

  test('a slab with only a plan size assumes its thickness and no rebar', () => {
    expect(listAssumedPaths(convertElement(SPOKEN_PATIO))).toEqual([
      'size.thickness',
      'rebar.barSize',
    ]);
  });

  test('a metric default is a round figure', () => {
    expect(readElement(SPOKEN_PATIO, 'metric').fields['size.thickness']?.value).toBeCloseTo(
      3.937,
      3,
    );
  });

  test('an unsupported bar size is marked as assumed', () => {
    expect(listAssumedPaths(convertElement({ ...SPOKEN_GARAGE, barNumber: 11 }))).toContain(
      'rebar.barSize',
    );
  });

  test('a pop without a wall number is assumed to be on the first wall', () => {
    const pop = {
      direction: 'out' as const,
      wallNumber: null,
      offset: null,
      width: createLength(8, 'ft'),
      depth: createLength(2, 'ft'),
    };
    expect(listAssumedPaths(convertElement({ ...SPOKEN_FOUNDATION, pops: [pop] }))).toContain(
      'layout.walls.0.pops.0.wallIndex',
    );
  });

  test('a retyped default is no longer assumed', () => {
    const input = { text: '4', unitSystem: 'imperial' as const };
    const reviewDraft = setFieldInput(
      convertElement(SPOKEN_PATIO),
      'draft.form.size.thickness',
      input,
    );
    expect(listAssumedPaths(reviewDraft)).toEqual(['rebar.barSize']);
  });
});

test.each([
  [' back patio ', 'Back patio'],
  [' ', null],
  ['x'.repeat(500), null],
])('getSpokenName, case %#', (name, expectedName) => {
  expect(getSpokenName({ ...SPOKEN_PATIO, name })).toBe(expectedName);
});
