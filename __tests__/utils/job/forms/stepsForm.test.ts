import { zJob } from '../../../../src/utils/api/generated/zod.gen';
import {
  appendFlight,
  createEmptyStepsForm,
  createStepsForm,
} from '../../../../src/utils/job/forms/steps/createStepsForm';
import { readStepsDraft } from '../../../../src/utils/job/forms/steps/readStepsDraft';
import type { StepsForm } from '../../../../src/utils/job/forms/steps/stepsForm';
import { createSteps } from '../../../fixtures/elements';
import takeoffCases from '../../../fixtures/takeoffCases.json';

const caseElements = takeoffCases
  .flatMap(({ job }) => zJob.parse(job).elements)
  .filter((element) => element.type === 'steps');

function readForm(form: StepsForm) {
  return readStepsDraft({ ...createSteps(), jobId: 'job', isEdited: true, form });
}

test.each(caseElements)('$name reads back unchanged', ({ params }) => {
  expect(readForm(createStepsForm(params)).element?.params).toEqual(params);
});

test('a new form needs only the width and the riser count', () => {
  expect(Object.keys(readForm(createEmptyStepsForm('imperial')).errors)).toEqual([
    'flights.0.widthFt',
    'flights.0.riserCount',
  ]);
});

test('an added flight needs only its riser count', () => {
  const form = appendFlight(createStepsForm(createSteps().params));
  expect(Object.keys(readForm(form).errors)).toEqual(['flights.1.riserCount']);
});

test('a flight on grade without a base has an error at the base', () => {
  const { params } = createSteps({ supportType: 'onGrade', baseThicknessIn: 0 });
  expect(readForm(createStepsForm(params)).errors).toMatchObject({
    'flights.0.baseThicknessIn': { code: 'tooSmall', limit: 2 },
  });
});
