import { zJob } from '../../../../src/utils/api/generated/zod.gen';
import {
  createEmptyPierForm,
  createPierForm,
} from '../../../../src/utils/job/forms/pier/createPierForm';
import type { PierForm } from '../../../../src/utils/job/forms/pier/pierForm';
import { readPierDraft } from '../../../../src/utils/job/forms/pier/readPierDraft';
import { createPiers } from '../../../fixtures/elements';
import takeoffCases from '../../../fixtures/takeoffCases.json';

const caseElements = takeoffCases
  .flatMap(({ job }) => zJob.parse(job).elements)
  .filter((element) => element.type === 'pier');

function readForm(form: PierForm) {
  return readPierDraft({ ...createPiers(), jobId: 'job', isEdited: true, form });
}

test.each(caseElements)('$name reads back unchanged', ({ params }) => {
  expect(readForm(createPierForm(params)).element?.params).toEqual(params);
});

test('a new form needs only the count and the depth', () => {
  expect(Object.keys(readForm(createEmptyPierForm('imperial')).errors)).toEqual([
    'pierCount',
    'depthFt',
  ]);
});

test('a pier without rebar ignores its bar fields', () => {
  const form = { ...createPierForm(createPiers().params), isReinforced: false, tieSpacingIn: null };
  expect(readForm(form).element?.params).toMatchObject({ verticalBarCount: 0 });
});

test('a reinforced pier under 8 in has an error at its size', () => {
  expect(readForm(createPierForm(createPiers({ sizeIn: 6 }).params)).errors).toMatchObject({
    sizeIn: { code: 'tooSmall', limit: 8 },
  });
});
