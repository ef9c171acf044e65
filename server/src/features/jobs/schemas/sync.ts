import { z } from 'zod';
import { jobSchema } from './job.js';
import { createNullableSchema } from './scalars.js';

const revisionSchema = z.int().min(1);

const baseRevisionSchema = z
  .int()
  .min(0)
  .meta({ description: 'The revision that the change was made to; 0 for a new job.' });

/** Replaces `z.coerce.number()`, which reads an empty parameter as 0 and is described as nullable. */
function parseDigits(value: unknown): unknown {
  return typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;
}

export const listJobsQuerySchema = z.object({
  cursor: z.preprocess(parseDigits, z.int().min(0)).optional(),
});

export const saveJobBodySchema = z
  .object({ mutationId: z.uuid(), baseRevision: baseRevisionSchema, job: jobSchema })
  .superRefine(({ job }, context) => {
    // PostgreSQL compares UUIDs without regard to case.
    const elementIds = job.elements.map((element) => element.id.toLowerCase());
    elementIds.forEach((elementId, index) => {
      if (elementIds.indexOf(elementId) < index) {
        context.addIssue({
          code: 'custom',
          path: ['job', 'elements', index, 'id'],
          message: 'Duplicate element id',
        });
      }
    });
  });

export const deleteJobParamsSchema = z.object({ id: z.uuid() });

export const deleteJobQuerySchema = z.object({
  mutationId: z.uuid(),
  baseRevision: z.preprocess(parseDigits, baseRevisionSchema),
});

export const jobRevisionSchema = z.object({ revision: revisionSchema }).meta({ id: 'JobRevision' });

const savedJobSchema = z
  .object({
    job: jobSchema,
    revision: revisionSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'SavedJob' });

const jobDeletionSchema = z
  .object({ id: z.uuid(), revision: revisionSchema })
  .meta({ id: 'JobDeletion' });

/** Compiled, because the router parses every page. `meta` would return an uncompiled copy. */
export const jobChangesSchema = z
  .compile(
    z.object({
      jobs: z.array(savedJobSchema),
      deletions: z.array(jobDeletionSchema),
      cursor: z.int().min(0).meta({ description: 'The cursor parameter of the next request.' }),
      hasMore: z.boolean(),
    }),
  )
  .register(z.globalRegistry, { id: 'JobChanges' });

export const jobConflictSchema = z
  .object({ revision: z.int().min(0), savedJob: createNullableSchema(savedJobSchema) })
  .meta({
    id: 'JobConflict',
    description:
      'The details of revision_conflict. savedJob is null if the job is deleted, or was never saved (revision 0).',
  });

export type SavedJob = z.infer<typeof savedJobSchema>;
export type JobChanges = z.infer<typeof jobChangesSchema>;
export type JobConflict = z.infer<typeof jobConflictSchema>;
