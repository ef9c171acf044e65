import type { Job, JobElement } from '../api/generated/types.gen';

/** Returns `job` with `element` in the position of its earlier version, or else last. */
export function upsertElement(job: Job, element: JobElement): Job {
  const isNew = !job.elements.some(({ id }) => id === element.id);
  const elements = isNew
    ? [...job.elements, element]
    : job.elements.map((other) => (other.id === element.id ? element : other));
  return { ...job, elements };
}
