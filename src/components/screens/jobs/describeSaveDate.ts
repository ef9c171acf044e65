import type { i18n as I18n } from 'i18next';
import { addDays, getCalendarDate } from '../../../utils/i18n/calendarDate';

/** "Today", "Yesterday", "Oct 2", or "Oct 2, 2025" when `savedAt` is not in the year of `now`. */
export function describeSaveDate(savedAt: Date, now: Date, { t, language }: I18n): string {
  const today = getCalendarDate(now);
  const savedDate = getCalendarDate(savedAt);
  if (savedDate === today) return t('jobs.today');
  if (savedDate === addDays(today, -1)) return t('jobs.yesterday');
  const year = savedAt.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return savedAt.toLocaleDateString(language, { month: 'short', day: 'numeric', year });
}
