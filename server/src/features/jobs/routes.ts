import { defineRoute, type Route } from '../../http/defineRoute.js';
import { applyMutation } from './applyMutation.js';
import { listJobChanges } from './readJobs.js';
import {
  deleteJobParamsSchema,
  deleteJobQuerySchema,
  jobChangesSchema,
  jobRevisionSchema,
  listJobsQuerySchema,
  saveJobBodySchema,
} from './schemas/sync.js';

const CONFLICT_DESCRIPTION =
  'revision_conflict: baseRevision is not the current revision. details is a JobConflict.';

const listJobsRoute = defineRoute({
  operationId: 'listJobs',
  method: 'get',
  path: '/jobs',
  access: 'user',
  request: { query: listJobsQuerySchema },
  response: {
    status: 200,
    description: 'One page of the jobs saved or deleted after cursor.',
    schema: jobChangesSchema,
  },
  errors: {},
  handleRequest: ({ query, user }, { database }) =>
    listJobChanges(database, user.id, query.cursor ?? 0),
});

const saveJobRoute = defineRoute({
  operationId: 'saveJob',
  method: 'put',
  path: '/jobs',
  access: 'paid',
  request: { body: saveJobBodySchema },
  response: { status: 200, description: 'The job is saved.', schema: jobRevisionSchema },
  errors: { 409: CONFLICT_DESCRIPTION },
  async handleRequest({ body, user }, { database, clock }) {
    const revision = await applyMutation(database, {
      ...body,
      userId: user.id,
      jobId: body.job.id,
      receivedAt: clock.getNow(),
    });
    return { revision };
  },
});

const deleteJobRoute = defineRoute({
  operationId: 'deleteJob',
  method: 'delete',
  path: '/jobs/{id}',
  access: 'user',
  request: { params: deleteJobParamsSchema, query: deleteJobQuerySchema },
  response: { status: 200, description: 'The job is deleted.', schema: jobRevisionSchema },
  errors: { 404: 'not_found: the user never saved this job.', 409: CONFLICT_DESCRIPTION },
  async handleRequest({ params, query, user }, { database, clock }) {
    const revision = await applyMutation(database, {
      ...query,
      userId: user.id,
      jobId: params.id,
      job: null,
      receivedAt: clock.getNow(),
    });
    return { revision };
  },
});

export const jobRoutes: readonly Route[] = [listJobsRoute, saveJobRoute, deleteJobRoute];
