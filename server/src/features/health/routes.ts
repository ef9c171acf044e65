import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { defineRoute } from '../../http/defineRoute.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  access: 'public',
  request: {},
  response: { status: 200, description: 'The database answers queries.', schema: healthSchema },
  errors: { 503: 'database_unavailable: the database does not answer.' },
  async handleRequest(_request, { database }) {
    try {
      await database.execute(sql`SELECT 1`);
    } catch (cause) {
      throw new ApiError(
        503,
        { code: 'database_unavailable', message: 'The database does not answer.' },
        { cause },
      );
    }
    return { status: 'ok' as const };
  },
});
