import type { Job } from '../api/generated/types.gen';
import { listBarSets } from './listBarSets';
import { countBars, MAX_BAR_COUNT } from './rebar/barSet';

export interface JobLimitIssue {
  code: 'tooManyElements' | 'tooManyBars';
  limit: number;
}

export const MAX_ELEMENT_COUNT = 100;

/** Checks a job whose elements are each valid. Counting stops at the first limit exceeded. */
export function validateJobLimits(job: Job): JobLimitIssue[] {
  if (job.elements.length > MAX_ELEMENT_COUNT) {
    return [{ code: 'tooManyElements', limit: MAX_ELEMENT_COUNT }];
  }
  let barCount = 0;
  for (const element of job.elements) {
    barCount += countBars(listBarSets(element, job));
    if (barCount > MAX_BAR_COUNT) {
      return [{ code: 'tooManyBars', limit: MAX_BAR_COUNT }];
    }
  }
  return [];
}
