import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../database/connection.js';
import { unnestRows } from '../database/unnest.js';
import {
  cardIdSchema,
  countSchema,
  createBoundedArraySchema,
  dateSchema,
} from '../http/schemas.js';
import { MAX_BATCH_SIZE } from './batch.js';

const MASTERED_INTERVAL_DAYS = 21;

const boundedCountSchema = countSchema.max(1_000_000);

const cardStateSchema = z
  .object({
    cardId: cardIdSchema,
    ef: z.number().min(1).max(100_000),
    reps: boundedCountSchema,
    intervalDays: boundedCountSchema,
    dueAt: dateSchema.nullable().describe('Null when the card was never self-graded.'),
    lapses: boundedCountSchema,
    isWeak: z.boolean(),
  })
  .meta({ id: 'CardState' });

export const cardStateUploadSchema = z
  .object({ cardStates: createBoundedArraySchema(cardStateSchema, MAX_BATCH_SIZE) })
  .meta({ id: 'CardStateUpload' });

type CardState = z.infer<typeof cardStateSchema>;

/** Counts the active catalog cards only. The caller holds the user's lock. */
export async function updateMasteredCardCount(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  // In a FILTER the catalog is always hashed. A join can become a quadratic nested loop.
  await transaction.execute(sql`
    UPDATE users SET mastered_card_count = (
      SELECT count(*) FILTER (WHERE card_id IN (SELECT id FROM active_cards)) FROM card_states
      WHERE user_id = ${userId} AND interval_days >= ${MASTERED_INTERVAL_DAYS})
    WHERE id = ${userId}`);
}

/** The caller holds the user's lock. */
export async function storeCardStates(
  transaction: Queryable,
  userId: string,
  states: CardState[],
): Promise<void> {
  const lastStateByCardId = new Map(states.map(state => [state.cardId, state]));
  const rows = unnestRows([...lastStateByCardId.values()], {
    cardId: 'text',
    ef: 'float8',
    reps: 'integer',
    intervalDays: 'integer',
    dueAt: 'date',
    lapses: 'integer',
    isWeak: 'boolean',
  });
  await transaction.execute(sql`
      INSERT INTO card_states (user_id, card_id, ef, reps, interval_days, due_at, lapses, is_weak)
      SELECT ${userId}, * FROM ${rows}
      ON CONFLICT (user_id, card_id) DO UPDATE SET
        ef = excluded.ef,
        reps = excluded.reps,
        interval_days = excluded.interval_days,
        due_at = excluded.due_at,
        lapses = excluded.lapses,
        is_weak = excluded.is_weak`);
  await updateMasteredCardCount(transaction, userId);
}
