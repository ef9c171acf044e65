import type { NextFunction, Request, Response } from 'express';
import { ApiError } from './apiError.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError(400, {
      code: 'malformed_request',
      message: 'The path is not valid percent-encoding.',
    });
  }
  return new ApiError(
    500,
    { code: 'internal_error', message: 'An unexpected error occurred.' },
    { cause: error },
  );
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError(404, {
    code: 'not_found',
    message: `No route matches ${request.method} ${request.path}.`,
  });
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) {
    // pino-http adds `response.err` to the request's log entry.
    response.err = apiError;
  }
  response.status(apiError.status).json(apiError.body);
}
