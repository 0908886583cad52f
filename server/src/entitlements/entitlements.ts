import { eq, sql } from 'drizzle-orm';
import { addMilliseconds } from '../clock.js';
import type { Queryable } from '../database/connection.js';
import type { Entitlement } from './schemas.js';
import { entitlements } from './tables.js';

export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const [row] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  return {
    tier: row && row.expiresAt > now ? 'premium' : 'none',
    expiresAt: row?.expiresAt.toISOString() ?? null,
  };
}

/** Adds `durationMs` to the current expiry, or to `now` if that is later. */
export async function extendEntitlement(
  database: Queryable,
  userId: string,
  durationMs: number,
  now: Date,
): Promise<void> {
  await database
    .insert(entitlements)
    .values({ userId, expiresAt: addMilliseconds(now, durationMs) })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: {
        expiresAt: sql`greatest(${entitlements.expiresAt}, ${now}) + ${durationMs} * interval '1 ms'`,
      },
    });
}

/** Adds the source's remaining premium time to the target's. */
export async function transferEntitlement(
  database: Queryable,
  sourceUserId: string,
  targetUserId: string,
  now: Date,
): Promise<void> {
  const [source] = await database
    .delete(entitlements)
    .where(eq(entitlements.userId, sourceUserId))
    .returning();
  if (source && source.expiresAt > now) {
    await extendEntitlement(
      database,
      targetUserId,
      source.expiresAt.getTime() - now.getTime(),
      now,
    );
  }
}
