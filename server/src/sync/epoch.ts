import { max } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { syncEpochs } from './tables.js';

const INITIAL_EPOCH = 1;

export async function getSyncEpoch(database: Queryable): Promise<number> {
  const rows = await database.select({ epoch: max(syncEpochs.epoch) }).from(syncEpochs);
  return getFirstRow(rows).epoch ?? INITIAL_EPOCH;
}

/**
 * Makes every device upload its data again. A restored backup holds an old epoch, so adding 1
 * could repeat a value that devices have seen. The Unix time cannot.
 */
export async function raiseSyncEpoch(database: Queryable, now: Date): Promise<number> {
  const epoch = Math.max((await getSyncEpoch(database)) + 1, Math.floor(now.getTime() / 1000));
  await database.insert(syncEpochs).values({ epoch });
  return epoch;
}
