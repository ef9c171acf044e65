export const DEFAULT_DATABASE_URL = 'postgres://quarteryard:quarteryard@127.0.0.1:5432/quarteryard';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** The `postgres` database of the same server, from which others are created and dropped. */
export function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

/** One line that says what to set. It omits the credentials of `databaseUrl`. */
export function describeDatabaseFailure(databaseUrl: string, error: unknown): string {
  const { host, pathname } = new URL(databaseUrl);
  // A host name with several addresses fails with an AggregateError, whose message is empty.
  const failure: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const reason = failure instanceof Error ? failure.message : String(failure);
  return (
    `Cannot use PostgreSQL at ${host}${pathname} (${reason}): ` +
    'start it, or set DATABASE_URL=postgres://user:password@host:5432/quarteryard'
  );
}
