import { count, eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { lockUser } from '../auth/users.js';
import { getFirstRow, type Queryable } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { MAX_BATCH_SIZE } from './batch.js';
import { cardStates, records, reviewLogs } from './tables.js';

/** What one account may store. A heavy learner has 200,000 logs. */
export const DEFAULT_STORAGE_LIMITS = {
  logCount: 2_000_000,
  recordCount: 200_000,
  recordBytes: 100 * 1024 * 1024,
  cardStateCount: 200_000,
};

export type StorageLimits = typeof DEFAULT_STORAGE_LIMITS;

type StorageUsage = Partial<StorageLimits>;
type StoreUpload = (database: Queryable) => Promise<void>;

async function getLogUsage(database: Queryable, userId: string): Promise<StorageUsage> {
  return { logCount: await database.$count(reviewLogs, eq(reviewLogs.userId, userId)) };
}

export async function getRecordUsage(database: Queryable, userId: string): Promise<StorageUsage> {
  const recordBytes = sql`coalesce(sum(octet_length(${records.valueJson})), 0)`.mapWith(Number);
  return getFirstRow(
    await database
      .select({ recordCount: count(), recordBytes })
      .from(records)
      .where(eq(records.userId, userId)),
  );
}

export async function getCardStateUsage(
  database: Queryable,
  userId: string,
): Promise<StorageUsage> {
  return { cardStateCount: await database.$count(cardStates, eq(cardStates.userId, userId)) };
}

/**
 * Rolls back an upload that raises the usage above a limit. The whole request fails, because the
 * app keeps a failed batch queued and shows the failure, but never resends an item rejected alone.
 * A guest merge is not limited, so an account above a limit can still repeat and shrink its data.
 */
export async function enforceStorageLimits(
  { database, storageLimits }: Dependencies,
  userId: string,
  getUsage: (database: Queryable, userId: string) => Promise<StorageUsage>,
  storeUpload: StoreUpload,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const previousUsage = await getUsage(transaction, userId);
    await storeUpload(transaction);
    const usage = await getUsage(transaction, userId);
    for (const [name, amount] of Object.entries(usage) as [keyof StorageLimits, number][]) {
      if (amount > Math.max(storageLimits[name], previousUsage[name] ?? 0)) {
        throw new ApiError(
          'storage_limit_reached',
          `The account's ${name} would be ${amount}, above the limit of ${storageLimits[name]}`,
        );
      }
    }
  });
}

/**
 * Every log took a sequence number, so the logs are counted only once `lastSequence` nears the
 * limit. Concurrent uploads can therefore exceed it by one batch each.
 */
export async function enforceLogLimit(
  dependencies: Dependencies,
  userId: string,
  storeUpload: StoreUpload,
): Promise<void> {
  const { database, storageLimits } = dependencies;
  const [user] = await database
    .select({ lastSequence: users.lastSequence })
    .from(users)
    .where(eq(users.id, userId));
  if (user && user.lastSequence + MAX_BATCH_SIZE <= storageLimits.logCount) {
    await storeUpload(database);
  } else {
    await enforceStorageLimits(dependencies, userId, getLogUsage, storeUpload);
  }
}
