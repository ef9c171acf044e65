import { json, type Request, type Response } from 'express';
import { ApiError } from './apiError.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

const jsonParser = json({ limit: MAX_BODY_BYTES });

function convertParserError(error: unknown): ApiError {
  if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
    return new ApiError(413, {
      code: 'body_too_large',
      message: `The body exceeds ${MAX_BODY_BYTES} bytes.`,
    });
  }
  return new ApiError(400, { code: 'malformed_json', message: 'The body is not valid JSON.' });
}

/** Sets `request.body` with `express.json`, and converts its failures to ApiError. */
export function parseJsonBody(request: Request, response: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    jsonParser(request, response, (error?: unknown) =>
      error ? reject(convertParserError(error)) : resolve(),
    );
  });
}
