import { z } from 'zod';
import { defineRoute } from '../../src/http/defineRoute.js';

/** A route that declares every request part, for tests of the HTTP layer. */
export const renameItemRoute = defineRoute({
  operationId: 'renameItem',
  method: 'put',
  path: '/items/{id}',
  access: 'public',
  request: {
    params: z.object({ id: z.coerce.number() }),
    query: z.object({ revision: z.coerce.number().optional() }),
    body: z.object({ name: z.string(), tags: z.array(z.string()).optional() }),
  },
  response: {
    status: 200,
    description: 'The renamed item.',
    schema: z.object({ id: z.number(), revision: z.number().optional(), name: z.string() }),
  },
  errors: { 409: 'stale_revision: the item has changed.' },
  handleRequest: ({ params, query, body }) =>
    Promise.resolve({ id: params.id, revision: query.revision, name: body.name }),
});
