import { sumBy } from 'es-toolkit/math';
import { isMiss, type ReviewLog } from '../domain/reviewLog';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import {
  buildInserts,
  buildListStatements,
  selectAllRows,
  type SqlRow,
  type SyncStatus,
} from './sql';

export const LOG_COLUMNS = `id, card_id AS cardId, grade, mode, correct, hints_used AS hintsUsed,
  ms_taken AS msTaken, at, local_date AS localDate, local_hour AS localHour,
  is_voided AS isVoided, is_marked_weak AS isMarkedWeak`;

export function parseLogRow(row: SqlRow<ReviewLog>): ReviewLog {
  return {
    ...row,
    correct: row.correct === null ? null : Boolean(row.correct),
    isVoided: Boolean(row.isVoided),
    isMarkedWeak: Boolean(row.isMarkedWeak),
  };
}

export function buildLogUpserts(logs: ReviewLog[], syncStatus: SyncStatus): SqlStatement[] {
  const rows = logs.map(log => ({
    id: log.id,
    card_id: log.cardId,
    grade: log.grade,
    mode: log.mode,
    correct: log.correct,
    hints_used: log.hintsUsed,
    ms_taken: log.msTaken,
    at: log.at,
    local_date: log.localDate,
    local_hour: log.localHour,
    is_voided: log.isVoided,
    is_marked_weak: log.isMarkedWeak,
    is_miss: isMiss(log),
    sync_status: syncStatus,
  }));
  return buildInserts('review_logs', 'REPLACE', rows);
}

/** Lists all logs of `cardIds`, voided ones included, in no particular order. */
export async function listCardLogs(database: Database, cardIds: string[]): Promise<ReviewLog[]> {
  const queries = buildListStatements(
    cardIds,
    placeholders => `SELECT ${LOG_COLUMNS} FROM review_logs WHERE card_id IN ${placeholders}`,
  );
  const rows = await selectAllRows<SqlRow<ReviewLog>>(database, queries);
  return rows.map(parseLogRow);
}

/**
 * Tells whether `logs`, read earlier, still equal the stored logs of `cardId`. Logs are only added
 * and their flags only set, so every change increases the count of logs plus flags.
 */
export async function areCardLogsCurrent(
  database: Database,
  cardId: string,
  logs: ReviewLog[],
): Promise<boolean> {
  const [{ changeCount }] = await database.selectRows<{ changeCount: number }>(
    `SELECT total(1 + is_voided + is_marked_weak) AS changeCount FROM review_logs
    WHERE card_id = ?`,
    [cardId],
  );
  return changeCount === sumBy(logs, log => 1 + Number(log.isVoided) + Number(log.isMarkedWeak));
}
