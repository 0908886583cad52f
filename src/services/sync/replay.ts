import { chunk, uniq, uniqBy } from 'es-toolkit/array';
import type { Database } from '../../database/database';
import { buildStatisticsRefresh } from '../../database/hourlyStatisticsRepository';
import { defineMetadataEntry } from '../../database/metadataRepository';
import { listCardLogs } from '../../database/reviewLogRepository';
import type { LocalTime } from '../../domain/calendar';
import type { ReviewLog } from '../../domain/reviewLog';
import type { SqlStatement } from '../../types/database';
import { buildCardStateReplay } from '../reviewLogs';
import type { SyncContext } from './syncContext';
import { restoreProgressEntry } from './syncState';

// Short transactions let a grade be stored between them.
const ITEMS_PER_TRANSACTION = 200;

/** The card states and statistics that do not include all downloaded logs yet. */
interface StaleData {
  cardIds: string[];
  hours: LocalTime[];
}

const staleDataEntry = defineMetadataEntry<StaleData>('staleData');

export async function buildStaleMarks(
  database: Database,
  changedLogs: ReviewLog[],
): Promise<SqlStatement[]> {
  if (changedLogs.length === 0) {
    return [];
  }
  const { cardIds = [], hours = [] } = (await staleDataEntry.getValue(database)) ?? {};
  const changedHours = changedLogs.map(({ localDate, localHour }) => ({ localDate, localHour }));
  return staleDataEntry.buildUpdate({
    cardIds: uniq([...cardIds, ...changedLogs.map(log => log.cardId)]),
    hours: uniqBy([...hours, ...changedHours], hour => `${hour.localDate} ${hour.localHour}`),
  });
}

/** Recomputes what the download made stale. The marks are removed last, so a crash repeats it. */
export async function replayStaleData({ database, commitChanges }: SyncContext): Promise<void> {
  const staleData = await staleDataEntry.getValue(database);
  for (const cardIds of chunk(staleData?.cardIds ?? [], ITEMS_PER_TRANSACTION)) {
    await commitChanges(async () => buildCardStateReplay(await listCardLogs(database, cardIds)));
  }
  for (const hours of chunk(staleData?.hours ?? [], ITEMS_PER_TRANSACTION)) {
    await commitChanges(async () => buildStatisticsRefresh(hours));
  }
  if (staleData !== null || (await restoreProgressEntry.getValue(database)) !== null) {
    await commitChanges(async () => [
      ...staleDataEntry.buildUpdate(null),
      ...restoreProgressEntry.buildUpdate(null),
    ]);
  }
}
