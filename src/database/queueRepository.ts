import type { LocalDate } from '../domain/calendar';
import type { SubjectId } from '../domain/catalog';
import type { StudiedCard } from '../domain/finalReview';
import type { NewCard } from '../domain/newCardOrder';
import type { SubjectCardCounts } from '../domain/planProgress';
import type { CardCounts } from '../domain/queue';
import type { RetentionInput } from '../domain/retention';
import type { Database } from './database';
import type { SqlRow } from './sql';

/** The SQL form of the scheduler's `isDue`, over `active_cards`. Parameter 1 must be today. */
export const DUE_CONDITION = "(due_at <= ?1 OR scheduled_on > date(?1, '+1 day'))";

export interface QueueCard extends NewCard {
  subjectId: SubjectId;
}

const QUEUE_CARD_COLUMNS = 'id, theory_id AS theoryId, subject_id AS subjectId';

const CARD_COUNT_COLUMNS = `total(${DUE_CONDITION}) AS dueCount,
  total(due_at < ?1) AS backlogCount,
  total(due_at = date(?1, '+1 day')) AS dueTomorrowCount,
  total(due_at IS NULL) AS unseenCount,
  total(first_reviewed_on = ?1) AS introducedTodayCount,
  total(scheduled_on = ?1 AND first_reviewed_on < ?1) AS rescheduledTodayCount,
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
): Promise<(QueueCard & { dueAt: LocalDate })[]> {
  return database.selectRows(
    `SELECT ${QUEUE_CARD_COLUMNS}, due_at AS dueAt FROM active_cards
    WHERE ${DUE_CONDITION} AND NOT is_suspended ORDER BY due_at, sort_index, id`,
    [today],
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

/** Groups the studied cards that share one memory strength. */
export function listRetentionGroups(
  database: Database,
): Promise<(RetentionInput & { cardCount: number })[]> {
  return database.selectRows(
    `SELECT last_reviewed_on AS lastReviewedOn, interval_days AS intervalDays, count(*) AS cardCount
    FROM active_cards WHERE due_at IS NOT NULL AND NOT is_suspended
    GROUP BY last_reviewed_on, interval_days`,
  );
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
