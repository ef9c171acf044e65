import { type JobListItem, searchJobs } from '../../../../src/components/screens/jobs/jobListItems';
import { createJob } from '../../../../src/utils/job/createJob';

const ITEMS: JobListItem[] = [
  createJob('1', 'Driveway', { customerName: 'Pat O’Brien' }),
  createJob('2', 'Patio (back)', { customerName: 'Peña', address: '14 Alder St.' }),
].map((job) => ({ syncStatus: 'draft', job }));

test.each([
  { rule: 'ignores case', query: 'DRIVE', expectedIds: ['1'] },
  { rule: 'ignores accents', query: 'pena', expectedIds: ['2'] },
  { rule: 'ignores the form of an apostrophe', query: "o'brien", expectedIds: ['1'] },
  { rule: 'matches words across fields', query: 'alder pat', expectedIds: ['2'] },
  { rule: 'reads punctuation literally', query: '(', expectedIds: ['2'] },
  { rule: 'returns every job for a blank query', query: ' ', expectedIds: ['1', '2'] },
])('searchJobs $rule', ({ query, expectedIds }) => {
  expect(searchJobs(ITEMS, query).map(({ job }) => job.id)).toEqual(expectedIds);
});
