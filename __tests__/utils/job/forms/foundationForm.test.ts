import type { FoundationParams, Pop } from '../../../../src/utils/api/generated/types.gen';
import { zJob } from '../../../../src/utils/api/generated/zod.gen';
import { findClosingLeg } from '../../../../src/utils/geometry/wallOutline';
import { setFieldInput } from '../../../../src/utils/job/forms/fieldPath';
import {
  convertToRectangle,
  createEmptyFoundationForm,
  createFoundationForm,
} from '../../../../src/utils/job/forms/foundation/createFoundationForm';
import {
  addClosingWall,
  convertToWalls,
  openOutline,
} from '../../../../src/utils/job/forms/foundation/editLayout';
import type { FoundationForm } from '../../../../src/utils/job/forms/foundation/foundationForm';
import { readFoundationDraft } from '../../../../src/utils/job/forms/foundation/readFoundationDraft';
import { createFoundation, createSegment } from '../../../fixtures/elements';
import takeoffCases from '../../../fixtures/takeoffCases.json';

const POP_OUT: Pop = { type: 'out', offsetFt: 15, widthFt: 10, depthFt: 2 };

function createForm(overrides: Partial<FoundationParams> = {}): FoundationForm {
  return createFoundationForm(createFoundation(overrides).params, 'imperial', 1);
}

function readForm(form: FoundationForm, pourNumber = 1) {
  const names = { id: 'element', jobId: 'job', name: 'House' };
  return readFoundationDraft({ ...names, pourNumber, isEdited: true, type: 'foundation', form });
}

/** Returns the walls of a 40 × 28 ft outline, with `pops` on the second. */
function createSegments(angleDeg: number, pops: Pop[]) {
  return [40, 28, 40, 28].map((lengthFt, index) =>
    createSegment(lengthFt, angleDeg, index === 1 ? pops : []),
  );
}

const storedFoundations = takeoffCases.flatMap(({ job }) =>
  zJob
    .parse(job)
    .elements.flatMap((element) =>
      element.type === 'foundation' ? [{ ...element, jobName: job.name }] : [],
    ),
);

test.each(storedFoundations)('$jobName reads back unchanged', ({ params, pourNumber }) => {
  const form = createFoundationForm(params, 'imperial', pourNumber);
  expect(readForm(form, pourNumber).element?.params).toEqual(params);
});

test('a new foundation requires only a length and a width', () => {
  expect(readForm(createEmptyFoundationForm('imperial')).errors).toEqual({
    'layout.length': { code: 'required' },
    'layout.width': { code: 'required' },
  });
});

test('a wall poured the same day follows the pour of the element', () => {
  expect(readForm(createForm(), 3).params.wallPourNumber).toBe(3);
});

test('a pop without a position stays centered when its wall changes length', () => {
  const form = createForm({ segments: createSegments(90, [{ ...POP_OUT, offsetFt: 9 }]) });
  const { params } = readForm(setFieldInput(form, 'layout.width', 50));
  expect(params.segments[1]?.pops[0]?.offsetFt).toBe(20);
});

test('the last turn of a closed outline follows from the headings', () => {
  const segments = [createSegment(10, 120), createSegment(10, 120), createSegment(10, 5)];
  expect(readForm(createForm({ segments })).params.segments[2]?.angleDeg).toBe(120);
});

test('a clockwise outline is stored counter-clockwise with its pop at the same position', () => {
  const form = createForm({ segments: createSegments(-90, [POP_OUT]) });
  expect(readForm(form).element?.params).toMatchObject({
    segments: [
      createSegment(40),
      createSegment(28),
      createSegment(40),
      createSegment(28, 90, [{ ...POP_OUT, offsetFt: 3 }]),
    ],
  });
});

describe.each([90, -90])('with turns of %i°', (angleDeg) => {
  test('overlapping pops are reported at the position of the later pop', () => {
    const form = createForm({ segments: createSegments(angleDeg, [POP_OUT, POP_OUT]) });
    expect(readForm(form).errors).toMatchObject({
      'layout.walls.1.pops.1.offset': { code: 'popsOverlap' },
    });
  });

  test('a pop past the end of its wall is reported at its position', () => {
    const form = createForm({ segments: createSegments(angleDeg, [{ ...POP_OUT, offsetFt: 25 }]) });
    expect(readForm(form).errors).toMatchObject({
      'layout.walls.1.pops.0.offset': { code: 'popOutsideSegment' },
    });
  });
});

test('a wall wider than its footing is reported at the footing width', () => {
  expect(readForm(createForm({ wallThicknessIn: 18 })).errors).toMatchObject({
    'section.footingWidth': { code: 'footingTooNarrow' },
  });
});

test('a diagonal closing wall makes the outline valid', () => {
  const segments = [createSegment(40), createSegment(30)];
  const form = createForm({ segments });
  const closingLeg = findClosingLeg(segments);
  const layout = closingLeg ? addClosingWall(form.layout, closingLeg) : form.layout;
  expect(readForm({ ...form, layout }).element?.params).toMatchObject({
    segments: [{ lengthFt: 40 }, { lengthFt: 30 }, { lengthFt: 50 }],
  });
});

test('a single wall has no closing wall', () => {
  expect(findClosingLeg([createSegment(40)])).toBeNull();
});

test('a resized rectangle converts to walls of its current size', () => {
  const { layout } = setFieldInput(createForm(), 'layout.length', 50);
  expect(convertToWalls(layout).walls.map(({ length }) => length)).toEqual([50, 28, 50, 28]);
});

test('converting to a rectangle and back keeps the walls', () => {
  const form = createForm({ segments: [24, 22, 12].map((lengthFt) => createSegment(lengthFt)) });
  const rectangle = convertToRectangle(form.layout, readForm(form).params);
  expect(convertToWalls(rectangle).walls).toEqual(form.layout.walls);
});

describe('opening an outline of three walls', () => {
  function readOpenedSegments(angleDeg: number, pops: Pop[]) {
    const segments = [
      createSegment(50, angleDeg, pops),
      createSegment(28, angleDeg),
      createSegment(20, angleDeg),
    ];
    const form = createForm({ segments });
    const layout = openOutline(form.layout, readForm(form).params);
    return readForm({ ...form, layout }).params.segments;
  }

  test('reverses clockwise walls, so that a pop-out stays outside at its position', () => {
    expect(readOpenedSegments(-90, [POP_OUT])).toEqual([
      createSegment(20, 90),
      createSegment(28, 90),
      createSegment(50, 90, [{ ...POP_OUT, offsetFt: 25 }]),
    ]);
  });

  test('keeps the order of counter-clockwise walls', () => {
    expect(readOpenedSegments(90, [POP_OUT]).map(({ lengthFt }) => lengthFt)).toEqual([50, 28, 20]);
  });

  test('keeps the order of clockwise walls without pops', () => {
    expect(readOpenedSegments(-90, []).map(({ lengthFt }) => lengthFt)).toEqual([50, 28, 20]);
  });
});
