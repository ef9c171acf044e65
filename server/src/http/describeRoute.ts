import type { RouteConfig, ZodContentObject } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { apiErrorSchema } from './apiError.js';
import type { Access, Route } from './defineRoute.js';

export const SECURITY_SCHEME_NAME = 'sessionToken';

const AUTHENTICATION_ERROR =
  'unauthenticated: the token is missing, invalid, expired or signed out. ' +
  'account_deleted: the account of the token no longer exists.';

const ERRORS_BY_ACCESS: Record<Access, Route['errors']> = {
  public: {},
  optionalUser: {},
  user: { 401: AUTHENTICATION_ERROR },
  paid: {
    401: AUTHENTICATION_ERROR,
    403: 'subscription_required: no trial or subscription is in effect.',
  },
};

const TOKEN_REQUIREMENT = { [SECURITY_SCHEME_NAME]: [] };

/** In OpenAPI, an empty requirement makes the others optional. */
const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optionalUser: [{}, TOKEN_REQUIREMENT],
  user: [TOKEN_REQUIREMENT],
  paid: [TOKEN_REQUIREMENT],
};

function describeJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

/** Converts `route` to an OpenAPI operation. */
export function describeRoute(route: Route): RouteConfig {
  const { params, query, body, multipartBody } = route.request;
  const { status, description, schema } = route.response;
  const multipartContent = multipartBody && { 'multipart/form-data': { schema: multipartBody } };
  const errorContent = describeJsonContent(apiErrorSchema);

  const responses: RouteConfig['responses'] = {
    [status]: { description, content: status === 204 ? undefined : describeJsonContent(schema) },
    default: { description: 'An invalid request or an unexpected error.', content: errorContent },
  };
  const errors = { ...ERRORS_BY_ACCESS[route.access], ...route.errors };
  for (const [errorStatus, errorDescription] of Object.entries(errors)) {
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
      body: body && {
        required: true,
        content: { ...describeJsonContent(body), ...multipartContent },
      },
    },
    responses,
  };
}
