import type { LocalDate } from '../domain/calendar';
import type { SubjectId } from '../domain/catalog';
import { getFinalReviewStart, type StudiedCard } from '../domain/finalReview';
import type { NewCard } from '../domain/newCardOrder';
import type { SubjectCardCounts } from '../domain/planProgress';
import type { CardCounts } from '../domain/queue';
import type { Database } from './database';
import type { SqlRow } from './sql';

// As a subquery, it is evaluated once instead of for each row.
const TOMORROW = "(SELECT date(?1, '+1 day'))";
const NO_LIMIT = -1;

/** The SQL form of the scheduler's `isDue`, over `active_cards`. Parameter 1 must be today. */
export const DUE_CONDITION = `(due_at <= ?1 OR scheduled_on > ${TOMORROW})`;

export interface QueueCard extends NewCard {
  subjectId: SubjectId;
}

const QUEUE_CARD_COLUMNS = 'id, theory_id AS theoryId, subject_id AS subjectId';

const CARD_COUNT_COLUMNS = `total(${DUE_CONDITION}) AS dueCount,
  total(due_at < ?1) AS backlogCount,
  total(due_at = ${TOMORROW}) AS dueTomorrowCount,
  total(due_at IS NULL) AS unseenCount,
  total(first_reviewed_on = ?1) AS introducedTodayCount,
  total(last_due_review_on = ?1 AND first_reviewed_on < ?1) AS rescheduledTodayCount,
  total(is_weak) AS weakCount`;

export async function getCardCounts(database: Database, today: LocalDate): Promise<CardCounts> {
  const [counts] = await database.selectRows<CardCounts>(
    `SELECT ${CARD_COUNT_COLUMNS} FROM active_cards WHERE NOT is_suspended`,
    [today],
  );
  return counts;
}

export function listSubjectCardCounts(
  database: Database,
  today: LocalDate,
): Promise<SubjectCardCounts[]> {
  return database.selectRows(
    `SELECT subject_id AS subjectId, count(due_at) AS seenCount, ${CARD_COUNT_COLUMNS}
    FROM active_cards WHERE NOT is_suspended GROUP BY subject_id`,
    [today],
  );
}

/** Lists the most overdue first. */
export function listDueCards(
  database: Database,
  today: LocalDate,
  limit = NO_LIMIT,
): Promise<(QueueCard & { dueAt: LocalDate })[]> {
  return database.selectRows(
    `SELECT ${QUEUE_CARD_COLUMNS}, due_at AS dueAt FROM active_cards
    WHERE ${DUE_CONDITION} AND NOT is_suspended ORDER BY due_at, sort_index, id LIMIT ?2`,
    [today, limit],
  );
}

export function listNewCards(database: Database): Promise<QueueCard[]> {
  return database.selectRows(
    `SELECT ${QUEUE_CARD_COLUMNS} FROM active_cards
    WHERE due_at IS NULL AND NOT is_suspended ORDER BY sort_index, id`,
  );
}

export async function listTheoryCardIds(database: Database, theoryId: string): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    'SELECT id FROM active_cards WHERE theory_id = ? AND NOT is_suspended ORDER BY sort_index',
    [theoryId],
  );
  return rows.map(row => row.id);
}

/**
 * Groups the studied cards by t/S of `calculateMemoryStrength`, because SQLite has no exp(). Groups
 * are 0.01 wide, which keeps the error of a mean strength under 0.00002.
 */
export function listRetentionGroups(
  database: Database,
  today: LocalDate,
): Promise<{ elapsedRatio: number; cardCount: number }[]> {
  return database.selectRows(
    `SELECT avg(elapsed_ratio) AS elapsedRatio, count(*) AS cardCount
    FROM (SELECT max(0, julianday(?) - julianday(last_reviewed_on)) / interval_days AS elapsed_ratio
      FROM active_cards WHERE due_at IS NOT NULL AND NOT is_suspended)
    GROUP BY CAST(elapsed_ratio * 100 AS INTEGER)`,
    [today],
  );
}

interface FinalReviewCounts {
  /** The cards that `selectFinalReviewCards` returns. */
  remainingCount: number;
  /** The cards that come due before the exam. */
  dueCount: number;
}

export async function getFinalReviewCounts(
  database: Database,
  examDate: LocalDate,
): Promise<FinalReviewCounts> {
  const [counts] = await database.selectRows<FinalReviewCounts>(
    `SELECT total(due_at >= ?1 AND last_reviewed_on < ?2) AS remainingCount,
      total(due_at < ?1) AS dueCount
    FROM active_cards WHERE NOT is_suspended`,
    [examDate, getFinalReviewStart(examDate)],
  );
  return counts;
}

/** The learner's own cards have the highest priority. */
export async function listStudiedCards(database: Database): Promise<StudiedCard[]> {
  const rows = await database.selectRows<SqlRow<StudiedCard>>(
    `SELECT active_cards.id AS id, due_at AS dueAt, last_reviewed_on AS lastReviewedOn,
      interval_days AS intervalDays, is_weak AS isWeak, ifnull(priority, 1) AS priority
    FROM active_cards LEFT JOIN theories ON theories.id = theory_id
    WHERE due_at IS NOT NULL AND NOT is_suspended`,
  );
  return rows.map(row => ({ ...row, isWeak: Boolean(row.isWeak) }));
}

/** False when the card is retired, deleted or suspended. */
export async function isCardReviewable(database: Database, cardId: string): Promise<boolean> {
  const rows = await database.selectRows(
    'SELECT id FROM active_cards WHERE id = ? AND NOT is_suspended',
    [cardId],
  );
  return rows.length > 0;
}
