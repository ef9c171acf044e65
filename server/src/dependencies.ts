import type { Logger } from 'pino';
import type { Database } from './database/createDatabase.js';

/** Everything that a route handler reaches outside the request. */
export interface Dependencies {
  database: Database;
  logger: Logger;
}
