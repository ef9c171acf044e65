import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { serializeError } from '../src/createLogger.js';

it('omits the parameters of a failed query', () => {
  const error = new DrizzleQueryError('SELECT $1', ['dana@example.com']);

  expect(serializeError(error)).toEqual({ message: 'Failed query: SELECT $1' });
});

it('omits the connection that pg attaches to an error', () => {
  const error = Object.assign(new Error('Connection terminated'), { client: { user: 'dana' } });

  expect(serializeError(error)).not.toHaveProperty('client');
});
