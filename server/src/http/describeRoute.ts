import type { RouteConfig, ZodContentObject } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { apiErrorSchema } from './apiError.js';
import type { Access, Route } from './defineRoute.js';

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = { public: [] };

function describeJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

/** Converts `route` to an OpenAPI operation. */
export function describeRoute(route: Route): RouteConfig {
  const { params, query, body } = route.request;
  const { status, description, schema } = route.response;
  const errorContent = describeJsonContent(apiErrorSchema);

  const responses: RouteConfig['responses'] = {
    [status]: { description, content: describeJsonContent(schema) },
    default: { description: 'An invalid request or an unexpected error.', content: errorContent },
  };
  for (const [errorStatus, errorDescription] of Object.entries(route.errors)) {
    responses[errorStatus] = { description: errorDescription, content: errorContent };
  }

  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params,
      query,
      body: body && { required: true, content: describeJsonContent(body) },
    },
    responses,
  };
}
