import { randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds, MS_PER_DAY } from '../clock.js';
import type { Queryable } from '../database/connection.js';
import { hashToken } from '../hashing.js';
import { sessions } from './tables.js';

// Longer than a year, because the exam is annual and a guest has no other credential.
const IDLE_TIMEOUT_MS = 400 * MS_PER_DAY;
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

export interface Session {
  userId: string;
  token: string;
}

type TokenStatus = { kind: 'valid'; session: Session } | { kind: 'unknown' | 'accountDeleted' };

/** Returns the new session's bearer token. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    expiresAt: addMilliseconds(now, IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Also extends a valid session's expiry, at most once a day. */
export async function verifyToken(
  database: Queryable,
  token: string,
  now: Date,
): Promise<TokenStatus> {
  const tokenHash = hashToken(token);
  const [row] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  if (!row) {
    return { kind: 'unknown' };
  }
  if (row.userId === null) {
    return { kind: 'accountDeleted' };
  }
  const expiresAt = addMilliseconds(now, IDLE_TIMEOUT_MS);
  if (expiresAt > addMilliseconds(row.expiresAt, RENEWAL_INTERVAL_MS)) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { kind: 'valid', session: { userId: row.userId, token } };
}

export async function deleteSession(database: Queryable, session: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(session.token)));
}
