import { eq } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { users } from './tables.js';

type SignInMethod = typeof users.$inferSelect.signInMethod;

/** Returns the new user's id. */
export async function createUser(
  database: Queryable,
  signInMethod: SignInMethod,
  now: Date,
): Promise<string> {
  const rows = await database
    .insert(users)
    .values({ signInMethod, createdAt: now })
    .returning({ id: users.id });
  return getFirstRow(rows).id;
}

/**
 * Serializes the transaction with the user's other writes, and with a merge or deletion of the
 * account. Throws if one of those removed the user after the request was authorized.
 */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) {
    throw createRemovedUserError();
  }
}

/** Retryable, because only the token check of the retry can tell a merge from a deletion. */
export function createRemovedUserError(): ApiError {
  return new ApiError(
    'service_unavailable',
    'The account was merged or deleted during the request',
  );
}
