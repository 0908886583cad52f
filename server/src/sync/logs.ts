import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { ReviewLog } from './logSchemas.js';
import { createPage, type Page, type PageRequest } from './pagination.js';
import { insertSequencedRows } from './sequences.js';
import { reviewLogs } from './tables.js';

const {
  userId: userIdColumn,
  sequence: sequenceColumn,
  ...logColumns
} = getTableColumns(reviewLogs);

const COLUMN_TYPES = {
  id: 'uuid',
  cardId: 'text',
  grade: 'smallint',
  mode: 'text',
  correct: 'boolean',
  hintsUsed: 'smallint',
  msTaken: 'integer',
  at: 'timestamptz',
  localDate: 'date',
  localHour: 'smallint',
  isVoided: 'boolean',
  isMarkedWeak: 'boolean',
};

/** ON CONFLICT cannot update one row twice in a statement. */
function mergeDuplicateLogs(logs: ReviewLog[]): ReviewLog[] {
  const logsById = new Map<string, ReviewLog>();
  for (const log of logs) {
    const id = log.id.toLowerCase();
    const firstLog = logsById.get(id) ?? log;
    logsById.set(id, {
      ...firstLog,
      isVoided: firstLog.isVoided || log.isVoided,
      isMarkedWeak: firstLog.isMarkedWeak || log.isMarkedWeak,
    });
  }
  return [...logsById.values()];
}

/** A union by id. A stored log changes, and gets a new sequence number, only to gain a flag. */
export async function storeLogs(
  database: Queryable,
  userId: string,
  logs: ReviewLog[],
): Promise<void> {
  await insertSequencedRows(
    database,
    userId,
    mergeDuplicateLogs(logs),
    COLUMN_TYPES,
    sql`INSERT INTO review_logs AS stored (
        user_id, sequence, id, card_id, grade, mode, correct, hints_used, ms_taken, at,
        local_date, local_hour, is_voided, is_marked_weak)
      SELECT * FROM sequenced_rows
      ON CONFLICT (user_id, id) DO UPDATE SET
        sequence = excluded.sequence,
        is_voided = stored.is_voided OR excluded.is_voided,
        is_marked_weak = stored.is_marked_weak OR excluded.is_marked_weak
      WHERE (excluded.is_voided AND NOT stored.is_voided)
        OR (excluded.is_marked_weak AND NOT stored.is_marked_weak)`,
  );
}

function matchLogsAfter(userId: string, sequence: number): SQL | undefined {
  return and(eq(userIdColumn, userId), gt(sequenceColumn, sequence));
}

export async function getLogPage(
  database: Queryable,
  userId: string,
  request: PageRequest,
): Promise<Page<ReviewLog>> {
  const rows = await database
    .select({ sequence: sequenceColumn, ...logColumns })
    .from(reviewLogs)
    .where(matchLogsAfter(userId, request.afterSequence))
    .orderBy(sequenceColumn)
    .limit(request.limit + 1);
  return createPage(
    rows.map(({ sequence, ...log }) => ({ sequence, item: { ...log, at: log.at.toISOString() } })),
    request,
  );
}

export async function countLogsAfter(
  database: Queryable,
  userId: string,
  sequence: number,
): Promise<number> {
  return database.$count(reviewLogs, matchLogsAfter(userId, sequence));
}
