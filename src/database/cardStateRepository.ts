import { addDays } from '../domain/calendar';
import { replayLogs, type CardState } from '../domain/cardState';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildInserts, type SqlRow } from './sql';

export const CARD_STATE_COLUMNS = `card_id AS cardId, ef, reps, interval_days AS intervalDays,
  lapses, due_at AS dueAt, last_grade AS lastGrade, last_reviewed_at AS lastReviewedAt,
  first_reviewed_on AS firstReviewedOn, last_reviewed_on AS lastReviewedOn,
  last_due_review_on AS lastDueReviewOn, is_weak AS isWeak, miss_count AS missCount`;

export function parseCardStateRow(row: SqlRow<CardState>): CardState {
  return { ...row, isWeak: Boolean(row.isWeak) };
}

export function buildCardStateUpserts(states: CardState[]): SqlStatement[] {
  const rows = states.map(state => ({
    card_id: state.cardId,
    ef: state.ef,
    reps: state.reps,
    interval_days: state.intervalDays,
    lapses: state.lapses,
    due_at: state.dueAt,
    scheduled_on: state.dueAt && addDays(state.dueAt, -state.intervalDays),
    last_grade: state.lastGrade,
    last_reviewed_at: state.lastReviewedAt,
    first_reviewed_on: state.firstReviewedOn,
    last_reviewed_on: state.lastReviewedOn,
    last_due_review_on: state.lastDueReviewOn,
    is_weak: state.isWeak,
    miss_count: state.missCount,
    sync_status: 'pending',
  }));
  return buildInserts('card_states', 'REPLACE', rows);
}

/** Returns the state of a new card when `cardId` has no logs. */
export async function getCardState(database: Database, cardId: string): Promise<CardState> {
  const [row] = await database.selectRows<SqlRow<CardState>>(
    `SELECT ${CARD_STATE_COLUMNS} FROM card_states WHERE card_id = ?`,
    [cardId],
  );
  return row ? parseCardStateRow(row) : replayLogs(cardId, []);
}
