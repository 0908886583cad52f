import { eq, sql } from 'drizzle-orm';
import { addDays } from '../calendar.js';
import type { Queryable } from '../database/connection.js';
import type { StudyPlan } from './schemas.js';
import type { AnswerTotals, PlannerCard } from './subjectProgress.js';
import { studyPlans } from './tables.js';

const WEAKNESS_WINDOW_DAYS = 30;

/** Drizzle's row constraint accepts a mapped type, but not an interface. */
type Row<Fields> = { [Key in keyof Fields]: Fields[Key] };

/** The active catalog cards that the user has not suspended. */
export async function listPlannerCards(
  database: Queryable,
  userId: string,
  today: string,
): Promise<PlannerCard[]> {
  const selfGradedCardIds = sql`
    SELECT card_id FROM review_logs
    WHERE user_id = ${userId} AND NOT is_voided AND mode <> 'challenge'`;
  // CASE evaluates lazily, so the whole history is read only on a day that already has reviews.
  const { rows } = await database.execute<Row<PlannerCard>>(sql`
    SELECT card.subject_id AS "subjectId", card.priority, state.due_at AS "dueAt",
      coalesce(state.interval_days, 0) AS "intervalDays", coalesce(state.reps, 0) AS reps,
      CASE
        WHEN card.id NOT IN (${selfGradedCardIds} AND local_date = ${today}) THEN 'none'
        WHEN card.id IN (${selfGradedCardIds} AND local_date < ${today} GROUP BY 1) THEN 'reviewed'
        ELSE 'introduced'
      END AS "todayActivity"
    FROM active_cards AS card
    LEFT JOIN card_states AS state ON state.user_id = ${userId} AND state.card_id = card.id
    WHERE card.id NOT IN (
      SELECT key FROM records
      WHERE user_id = ${userId} AND kind = 'suspension' AND value_json = 'true')`);
  return rows;
}

export async function listAnswerTotals(
  database: Queryable,
  userId: string,
  today: string,
): Promise<AnswerTotals[]> {
  const { rows } = await database.execute<Row<AnswerTotals>>(sql`
    SELECT card.subject_id AS "subjectId", count(*)::integer AS "attemptCount",
      count(*) FILTER (
        WHERE CASE WHEN mode = 'challenge' THEN correct AND hints_used = 0 ELSE grade > 0 END
      )::integer AS "correctCount"
    FROM review_logs JOIN active_cards AS card ON card.id = card_id
    WHERE user_id = ${userId} AND NOT is_voided
      AND local_date BETWEEN ${addDays(today, 1 - WEAKNESS_WINDOW_DAYS)} AND ${today}
    GROUP BY card.subject_id`);
  return rows;
}

export async function findStudyPlan(
  database: Queryable,
  userId: string,
): Promise<StudyPlan | undefined> {
  const [row] = await database.select().from(studyPlans).where(eq(studyPlans.userId, userId));
  return row?.plan;
}

export async function saveStudyPlan(
  database: Queryable,
  userId: string,
  plan: StudyPlan,
): Promise<void> {
  await database
    .insert(studyPlans)
    .values({ userId, startDate: plan.startDate, plan })
    .onConflictDoUpdate({
      target: studyPlans.userId,
      set: { startDate: plan.startDate, plan: sql`excluded.plan` },
    });
}

export async function deleteStudyPlan(database: Queryable, userId: string): Promise<void> {
  await database.delete(studyPlans).where(eq(studyPlans.userId, userId));
}
