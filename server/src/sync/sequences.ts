import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { createRemovedUserError } from '../auth/users.js';
import type { Queryable } from '../database/connection.js';

/**
 * Reserves `count` sequence numbers and returns the number before the first. The user's row stays
 * locked until the transaction ends, so rows become visible in sequence order and a download by
 * cursor skips none.
 */
export async function reserveSequences(
  transaction: Queryable,
  userId: string,
  count: number,
): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ lastSequence: sql`${users.lastSequence} + ${count}` })
    .where(eq(users.id, userId))
    .returning({ lastSequence: users.lastSequence });
  if (!user) {
    throw createRemovedUserError();
  }
  return user.lastSequence - count;
}
