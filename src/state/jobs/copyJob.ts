import type { Job } from '../../utils/api/generated/types.gen';

/** Elements get new IDs, because an element draft is addressed by element ID alone. */
export function copyJob(job: Job, fields: Pick<Job, 'id' | 'name'>, generateId: () => string): Job {
  return {
    ...job,
    ...fields,
    elements: job.elements.map((element) => ({ ...element, id: generateId() })),
  };
}
