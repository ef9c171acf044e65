import type { SavedJobItem } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';

export type JobListItem = SavedJobItem | { syncStatus: 'draft'; job: Job };

/** Lowercases, and removes accents and apostrophes, which phone keyboards type in several forms. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();
}

function getSearchText(item: JobListItem): string {
  if (item.syncStatus === 'needsUpdate') return item.job.name;
  const { name, customerName, address, placeLabel } = item.job;
  return [name, customerName, address, placeLabel].join(' ');
}

/** Returns the `items` whose name, customer and location together contain every word of `query`. */
export function searchJobs(items: JobListItem[], query: string): JobListItem[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getSearchText(item));
    return words.every((word) => text.includes(word));
  });
}
