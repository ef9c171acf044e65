import { and, eq, gt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '../../database/createDatabase.js';
import type { JobElement } from './schemas/job.js';
import type { JobChanges, SavedJob } from './schemas/sync.js';
import { jobElements, jobs } from './tables.js';

const MAX_PAGE_CHANGE_COUNT = 100;
/** A larger job is the only job of its page. */
const MAX_PAGE_BYTES = 512 * 1024;

type JobRow = Pick<
  typeof jobs.$inferSelect,
  'id' | 'revision' | 'details' | 'createdAt' | 'updatedAt'
> & { elements: JobElement[] };

type PageQuery = PgPreparedQuery<
  PreparedQueryConfig & { execute: (JobRow & { changeCursor: number; hasNext: boolean })[] }
>;

/** Avoids building and planning the statement for each request. */
const pageQueries = new WeakMap<Database, PageQuery>();

const jobColumns = {
  id: jobs.id,
  revision: jobs.revision,
  details: jobs.details,
  createdAt: jobs.createdAt,
  updatedAt: jobs.updatedAt,
};

function selectElements(
  userId: SQLWrapper | string,
  jobId: SQLWrapper | string,
): SQL<JobElement[]> {
  const element = sql`json_build_object(
    'id', ${jobElements.id}, 'name', ${jobElements.name}, 'type', ${jobElements.type},
    'pourNumber', ${jobElements.pourNumber}, 'params', ${jobElements.params}
  )`;
  return sql`(
    SELECT coalesce(json_agg(${element} ORDER BY ${jobElements.sortOrder}), '[]')
    FROM ${jobElements}
    WHERE ${and(eq(jobElements.userId, userId), eq(jobElements.jobId, jobId))}
  )`;
}

/** Returns null for a tombstone. */
function convertToSavedJob(row: JobRow): SavedJob | null {
  if (row.details === null) {
    return null;
  }
  return {
    job: { id: row.id, elements: row.elements, ...row.details },
    revision: row.revision,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Returns null if the job is deleted or was never saved. */
export async function findSavedJob(
  transaction: Transaction,
  userId: string,
  jobId: string,
): Promise<SavedJob | null> {
  const [row] = await transaction
    .select({ ...jobColumns, elements: selectElements(userId, jobId) })
    .from(jobs)
    .where(and(eq(jobs.userId, userId), eq(jobs.id, jobId)));
  return row ? convertToSavedJob(row) : null;
}

function preparePageQuery(database: Database): PageQuery {
  const userId = sql.placeholder('userId');
  const changeOrder = sql`(ORDER BY ${jobs.changeCursor})`;
  const changes = database
    .select({
      ...jobColumns,
      changeCursor: jobs.changeCursor,
      byteCount: jobs.byteCount,
      totalBytes: sql<number>`sum(${jobs.byteCount}) OVER ${changeOrder}`.as('total_bytes'),
      hasNext: sql<boolean>`lead(true, 1, false) OVER ${changeOrder}`.as('has_next'),
    })
    .from(jobs)
    .where(and(eq(jobs.userId, userId), gt(jobs.changeCursor, sql.placeholder('cursor'))))
    .orderBy(jobs.changeCursor)
    .limit(MAX_PAGE_CHANGE_COUNT)
    .as('changes');

  const isFirstJob = eq(changes.totalBytes, changes.byteCount);
  return database
    .select({
      id: changes.id,
      revision: changes.revision,
      details: changes.details,
      createdAt: changes.createdAt,
      updatedAt: changes.updatedAt,
      changeCursor: changes.changeCursor,
      hasNext: changes.hasNext,
      elements: selectElements(userId, changes.id),
    })
    .from(changes)
    .where(or(isFirstJob, lte(changes.totalBytes, MAX_PAGE_BYTES)))
    .orderBy(changes.changeCursor)
    .prepare('list_job_changes');
}

/** Reads one page of the changes after `cursor`. One statement gives it a consistent snapshot. */
export async function listJobChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<JobChanges> {
  const pageQuery = pageQueries.get(database) ?? preparePageQuery(database);
  pageQueries.set(database, pageQuery);
  const rows = await pageQuery.execute({ userId, cursor });

  const lastRow = rows.at(-1);
  return {
    jobs: rows.map(convertToSavedJob).filter((savedJob) => savedJob !== null),
    deletions: rows
      .filter((row) => row.details === null)
      .map(({ id, revision }) => ({ id, revision })),
    cursor: lastRow?.changeCursor ?? cursor,
    hasMore: lastRow?.hasNext ?? false,
  };
}
