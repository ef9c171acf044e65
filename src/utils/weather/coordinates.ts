import type { Job } from '../api/generated/types.gen';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type JobLocation = Pick<Job, 'lat' | 'lon'>;

/** The cache key of a site. Nothing is stored under the key of a job without a location. */
export function getSiteKey({ lat, lon }: JobLocation): string {
  return `${lat},${lon}`;
}
