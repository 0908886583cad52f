import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { addDays } from '../calendar.js';
import { SUBJECT_IDS } from '../catalog/schemas.js';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { listRecords } from '../sync/records.js';
import type { SyncRecord } from '../sync/recordSchemas.js';
import type { PlannerInput } from './planner.js';
import type { AnswerTotals, PlannerCard } from './subjectProgress.js';

const WEAKNESS_WINDOW_DAYS = 30;
// Learners write the cards that they expect in the exam.
const OWN_CARD_PRIORITY = 1;

const ownCardSchema = z.object({ subjectId: z.enum(SUBJECT_IDS) });

export interface CardSummary {
  id: string;
  subjectId: string;
  priority: number;
}

type CardAnswerTotals = { cardId: string; attemptCount: number; correctCount: number };
type CardActivity = { cardId: string; todayActivity: PlannerCard['todayActivity'] };
type CardSchedule = { cardId: string } & Pick<PlannerCard, 'dueAt' | 'intervalDays' | 'reps'>;

/** One JSON value parses several times as fast as thousands of result rows. */
async function selectRows<Row>(database: Queryable, query: SQL): Promise<Row[]> {
  const { rows } = await database.execute<{ result: Row[] }>(
    sql`SELECT coalesce(json_agg(selected), '[]') AS result FROM (${query}) AS selected`,
  );
  return getFirstRow(rows).result;
}

function indexByCardId<Row extends { cardId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.cardId, row]));
}

export async function listCatalogCards(database: Queryable): Promise<CardSummary[]> {
  return selectRows(
    database,
    sql`SELECT id, subject_id AS "subjectId", priority FROM active_cards`,
  );
}

function listOwnCards(records: SyncRecord[]): CardSummary[] {
  return records
    .filter(({ kind }) => kind === 'ownCard')
    .flatMap(({ key, value }) => {
      const { data } = ownCardSchema.safeParse(value);
      return data ? [{ id: key, subjectId: data.subjectId, priority: OWN_CARD_PRIORITY }] : [];
    });
}

function getSuspendedCardIds(records: SyncRecord[]): Set<string> {
  const suspensions = records.filter(({ kind, value }) => kind === 'suspension' && value === true);
  return new Set(suspensions.map(({ key }) => key));
}

async function listSchedules(database: Queryable, userId: string): Promise<CardSchedule[]> {
  return selectRows(
    database,
    sql`
    SELECT card_id AS "cardId", due_at AS "dueAt", interval_days AS "intervalDays", reps
    FROM card_states WHERE user_id = ${userId}`,
  );
}

async function listTodayActivity(
  database: Queryable,
  userId: string,
  today: string,
): Promise<CardActivity[]> {
  const selfGradedLogs = sql`review_logs WHERE user_id = ${userId} AND NOT is_voided AND mode <> 'challenge'`;
  // EXISTS skips the scan of the whole history on a day without reviews, as in the nightly run.
  return selectRows(
    database,
    sql`
    SELECT card_id AS "cardId",
      CASE WHEN min(local_date) = ${today} THEN 'introduced' ELSE 'reviewed' END AS "todayActivity"
    FROM ${selfGradedLogs} AND EXISTS (SELECT FROM ${selfGradedLogs} AND local_date = ${today})
    GROUP BY card_id
    HAVING bool_or(local_date = ${today})`,
  );
}

async function listAnswerTotals(
  database: Queryable,
  userId: string,
  today: string,
  cards: CardSummary[],
): Promise<AnswerTotals[]> {
  const rows = await selectRows<CardAnswerTotals>(
    database,
    sql`
    SELECT card_id AS "cardId", count(*)::integer AS "attemptCount",
      count(*) FILTER (
        WHERE CASE WHEN mode = 'challenge' THEN correct AND hints_used = 0 ELSE grade > 0 END
      )::integer AS "correctCount"
    FROM review_logs
    WHERE user_id = ${userId} AND NOT is_voided
      AND local_date BETWEEN ${addDays(today, 1 - WEAKNESS_WINDOW_DAYS)} AND ${today}
    GROUP BY card_id`,
  );
  const totalsByCardId = indexByCardId(rows);
  const totalsBySubject = new Map<string, AnswerTotals>();
  for (const { id, subjectId } of cards) {
    const cardTotals = totalsByCardId.get(id);
    if (!cardTotals) continue;
    const totals = totalsBySubject.get(subjectId) ?? {
      subjectId,
      attemptCount: 0,
      correctCount: 0,
    };
    totals.attemptCount += cardTotals.attemptCount;
    totals.correctCount += cardTotals.correctCount;
    totalsBySubject.set(subjectId, totals);
  }
  return [...totalsBySubject.values()];
}

/**
 * Joins in memory: PostgreSQL estimates a user's rows from the average user, and then chooses
 * nested loops that are quadratic for an active one.
 */
export async function loadLearnerData(
  database: Queryable,
  userId: string,
  today: string,
  catalogCards: CardSummary[],
): Promise<Pick<PlannerInput, 'cards' | 'answerTotals'>> {
  const records = await listRecords(database, userId, ['ownCard', 'suspension']);
  const allCards = [...catalogCards, ...listOwnCards(records)];
  const suspendedCardIds = getSuspendedCardIds(records);
  const schedules = indexByCardId(await listSchedules(database, userId));
  const activities = indexByCardId(await listTodayActivity(database, userId, today));
  const cards = allCards
    .filter(({ id }) => !suspendedCardIds.has(id))
    .map(({ id, subjectId, priority }) => {
      const { dueAt = null, intervalDays = 0, reps = 0 } = schedules.get(id) ?? {};
      const todayActivity = activities.get(id)?.todayActivity ?? 'none';
      return { subjectId, priority, dueAt, intervalDays, reps, todayActivity };
    });
  return { cards, answerTotals: await listAnswerTotals(database, userId, today, allCards) };
}
