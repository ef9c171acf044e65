import type { Job } from '../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../utils/i18n/calendarDate';
import { getPourDetails } from '../../utils/job/pours';
import { preventQuantityBreaks } from './preventQuantityBreaks';

/** "Wed, Oct 6 · 3,500 psi", with the job's mix unless the pour has its own. Empty without both. */
export function describePourDetails(job: Job, pourNumber: number, locale: string): string {
  const { date, mixNote } = getPourDetails(job.pours, pourNumber);
  const parts = [date && formatCalendarDate(date, locale), mixNote ?? job.strengthNote];
  return preventQuantityBreaks(parts.filter(Boolean).join(' · '));
}
