import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Copies an allowlist of properties: database errors also carry row values and credentials. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  if (error instanceof DrizzleQueryError) {
    // The message and stack of a DrizzleQueryError contain the query parameters.
    return { message: `Failed query: ${error.query}`, cause };
  }
  const code = 'code' in error ? error.code : undefined;
  return { message: error.message, code, stack: error.stack, cause };
}

/** Writes JSON lines to `destination`, or to standard output without one. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
