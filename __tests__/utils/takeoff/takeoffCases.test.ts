import { zJob } from '../../../src/utils/api/generated/zod.gen';
import { validateElement } from '../../../src/utils/job/validation/validateElement';
import { calculateTakeoff } from '../../../src/utils/takeoff/calculateTakeoff';
import takeoffCases from '../../fixtures/takeoffCases.json';

const VOLUME_DIGITS = 5;
const LENGTH_DIGITS = 2;

const cases = takeoffCases.map(({ job, expected }) => ({
  name: job.name,
  job: zJob.parse(job),
  expected,
}));

describe.each(cases)('$name', ({ job, expected }) => {
  test('is valid', () => {
    expect(job.elements.flatMap(validateElement)).toEqual([]);
  });

  test('has the expected quantities', () => {
    expect(calculateTakeoff(job)).toMatchObject({
      ...expected,
      exactYd: expect.closeTo(expected.exactYd, VOLUME_DIGITS),
      formBoardFt: expect.closeTo(expected.formBoardFt, LENGTH_DIGITS),
      pours: expected.pours.map((pour) => ({
        ...pour,
        exactYd: expect.closeTo(pour.exactYd, VOLUME_DIGITS),
      })),
      rebar: expected.rebar.map((rebar) => ({
        ...rebar,
        totalLengthFt: expect.closeTo(rebar.totalLengthFt, LENGTH_DIGITS),
        weightLb: expect.closeTo(rebar.weightLb, LENGTH_DIGITS),
      })),
    });
  });
});
