import { Router, type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import {
  createAuthenticator,
  type Authentication,
  type Authenticator,
} from '../features/sessions/createAuthenticator.js';
import { requirePaidTier } from '../features/subscriptions/tier.js';
import { ApiError } from './apiError.js';
import type { Access, RequestSchemas, Route } from './defineRoute.js';
import { handleError, handleUnknownRoute } from './errorHandlers.js';
import { parseJsonBody } from './parseJsonBody.js';
import { parseMultipartBody } from './parseMultipartBody.js';

/** Bounds the response size: an invalid body can have an issue for each array entry. */
const MAX_REPORTED_ISSUE_COUNT = 20;

function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

function parseRequestPart<Output>(
  request: Request,
  part: 'params' | 'query' | 'body',
  schema: z.ZodType<Output>,
): Output {
  const result = schema.safeParse(request[part]);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: [part, ...issue.path], message: issue.message }));
  throw new ApiError(400, {
    code: 'invalid_request',
    message: `Validation of the request ${part} failed.`,
    details: { issues },
  });
}

async function readBody(
  request: Request,
  response: Response,
  { body, multipartBody }: RequestSchemas,
): Promise<unknown> {
  if (multipartBody && request.is('multipart/form-data')) {
    await parseMultipartBody(request, response);
    return parseRequestPart(request, 'body', multipartBody);
  }
  if (body) {
    await parseJsonBody(request, response);
    return parseRequestPart(request, 'body', body);
  }
  return undefined;
}

async function identifyCaller(
  access: Access,
  authorizationHeader: string | undefined,
  authenticate: Authenticator,
): Promise<Authentication | undefined> {
  if (access === 'public') {
    return undefined;
  }
  try {
    return await authenticate(authorizationHeader);
  } catch (error) {
    if (access === 'optionalUser' && error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}

function createRequestHandler(
  route: Route,
  authenticate: Authenticator,
  dependencies: Dependencies,
): RequestHandler {
  const { params, query } = route.request;
  return async (request, response) => {
    const authentication = await identifyCaller(
      route.access,
      request.headers.authorization,
      authenticate,
    );
    if (authentication && route.access === 'paid') {
      requirePaidTier(authentication.user, dependencies.clock.getNow());
    }
    const parsedRequest = {
      ...authentication,
      // `request.ip` is undefined once the client has disconnected.
      ipAddress: request.ip ?? 'unknown',
      params: params && parseRequestPart(request, 'params', params),
      query: query && parseRequestPart(request, 'query', query),
      body: await readBody(request, response, route.request),
    };
    const result = await route.handleRequest(parsedRequest, dependencies);
    response.set('Cache-Control', 'no-store');
    // Parsing strips undeclared properties, such as the other columns of a database row.
    response.status(route.response.status).json(route.response.schema.parse(result));
  };
}

/** Mounts `routes`, and answers every other request and every failure in the error format. */
export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  const authenticate = createAuthenticator(dependencies);
  for (const route of routes) {
    router[route.method](
      convertToExpressPath(route.path),
      createRequestHandler(route, authenticate, dependencies),
    );
  }
  router.use(handleUnknownRoute);
  router.use(handleError);
  return router;
}
