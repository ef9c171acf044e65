import { createFileName } from '../../../src/utils/export/createFileName';

test.each([
  ['Alder St. ranch', 'Alder St. ranch - plan.pdf'],
  ['The "big" one', 'The big one - plan.pdf'],
  ['Smith, John', 'Smith, John - plan.pdf'],
  ['Line one\nLine two', 'Line one Line two - plan.pdf'],
  ['=1+1', '=1+1 - plan.pdf'],
  ['%%c', 'c - plan.pdf'],
  ['../', 'plan.pdf'],
  ['../../Garage', 'Garage - plan.pdf'],
  ['.hidden', 'hidden - plan.pdf'],
  ['Lot #4: A\\B?', 'Lot 4 A B - plan.pdf'],
  ['Peña', 'Peña - plan.pdf'],
  ['Patio 🚧', 'Patio 🚧 - plan.pdf'],
])('the job %j is saved as %j', (jobName, expected) => {
  expect(createFileName(jobName, 'plan.pdf')).toBe(expected);
});

test('a long name is truncated between code points', () => {
  const jobName = `${'a'.repeat(49)}🚧🚧`;
  expect(createFileName(jobName, 'plan.pdf')).toBe(`${'a'.repeat(49)}🚧 - plan.pdf`);
});
