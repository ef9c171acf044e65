import { randomUUID } from 'node:crypto';
import { jobSchema, type Job } from '../../../../src/features/jobs/schemas/job.js';
import jobFixture from '../../../fixtures/job.json' with { type: 'json' };

/** Returns a job with a new id and one element of each type. */
export function createJob(changes: Partial<Job> = {}): Job {
  return { ...jobSchema.parse(jobFixture), id: randomUUID(), ...changes };
}

/** Returns a job of about 7 kB of JSON per element. */
export function createLargeJob(name: string, elementCount: number): Job {
  const flight = {
    widthFt: 3,
    riserCount: 4,
    riserHeightIn: 7,
    treadDepthIn: 11,
    landingLengthFt: 0,
    baseThicknessIn: 0,
    supportType: 'solid' as const,
  };
  const elements = Array.from({ length: elementCount }, () => ({
    id: randomUUID(),
    name: 'Steps',
    type: 'steps' as const,
    pourNumber: 1,
    params: { flights: Array.from({ length: 55 }, () => flight) },
  }));
  return createJob({ name, elements });
}
