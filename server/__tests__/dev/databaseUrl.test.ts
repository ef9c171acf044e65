import { expect, it } from 'vitest';
import { describeDatabaseFailure } from '../../dev/databaseUrl.js';

const databaseUrl = 'postgres://dana:secret@localhost:5432/jobs';

it('says what to set in one line, without the credentials', () => {
  expect(describeDatabaseFailure(databaseUrl, new Error('connect ECONNREFUSED'))).toBe(
    'Cannot use PostgreSQL at localhost:5432/jobs (connect ECONNREFUSED): start it, or set DATABASE_URL=postgres://user:password@host:5432/quarteryard',
  );
});

it('gives the first reason when every address of the host fails', () => {
  const error = new AggregateError([new Error('connect ECONNREFUSED ::1:5432')]);

  expect(describeDatabaseFailure(databaseUrl, error)).toContain('(connect ECONNREFUSED ::1:5432)');
});
