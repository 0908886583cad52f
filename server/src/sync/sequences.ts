import { sql, type SQL } from 'drizzle-orm';
import { createRemovedUserError } from '../auth/users.js';
import type { Queryable } from '../database/connection.js';
import { unnestRows } from '../database/unnest.js';

/**
 * Runs `insertStatement`, which reads `sequenced_rows`: the user id, a new sequence number, then the
 * columns of `columnTypes`. The user's row stays locked until the commit, so rows become visible
 * in sequence order and a download by cursor skips none.
 */
export async function insertSequencedRows<Row>(
  database: Queryable,
  userId: string,
  rows: Row[],
  columnTypes: Record<keyof Row, string>,
  insertStatement: SQL,
): Promise<void> {
  const { rowCount } = await database.execute(sql`
    WITH reservation AS (
      UPDATE users SET last_sequence = last_sequence + ${rows.length} WHERE id = ${userId}
      RETURNING id, last_sequence - ${rows.length} AS base_sequence
    ), sequenced_rows AS (
      SELECT reservation.id, base_sequence + row_number() OVER (), uploaded.*
      FROM reservation, ${unnestRows(rows, columnTypes)} AS uploaded
    ), insertion AS (${insertStatement})
    SELECT FROM reservation`);
  if (rowCount === 0) {
    throw createRemovedUserError();
  }
}
