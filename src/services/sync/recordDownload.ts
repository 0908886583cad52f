import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../database/database';
import { buildStatisticsRefresh } from '../../database/hourlyStatisticsRepository';
import { buildRecordUpserts, getRecordId, getRecordsById } from '../../database/recordRepository';
import { listCardLogs } from '../../database/reviewLogRepository';
import { isLocalVersionPreferred } from '../../domain/recordMerge';
import type { SyncRecord } from '../../domain/syncRecord';
import type { SqlStatement } from '../../types/database';
import type { SyncContext } from './syncContext';
import { recordCursorEntry } from './syncState';

async function buildRecordMerge(
  database: Database,
  remoteRecords: SyncRecord[],
): Promise<SqlStatement[]> {
  const localRecords = await getRecordsById(database, remoteRecords);
  const changedRecords = remoteRecords.filter(remote => {
    const local = localRecords.get(getRecordId(remote));
    return !local || !(isEqual(local, remote) || isLocalVersionPreferred(local, remote));
  });
  // Statistics are kept by subject, and an own card may arrive after its logs or change subject.
  const ownCardIds = changedRecords.filter(({ kind }) => kind === 'ownCard').map(({ key }) => key);
  return [
    ...buildRecordUpserts(changedRecords, 'synced'),
    ...buildStatisticsRefresh(await listCardLogs(database, ownCardIds)),
  ];
}

export async function downloadRecords(context: SyncContext): Promise<void> {
  const { database } = context;
  let hasMore = true;
  while (hasMore) {
    const cursor = (await recordCursorEntry.getValue(database)) ?? undefined;
    const page = await context.request('get', '/sync/records', { query: { cursor } });
    await context.verifyEpoch(page.syncEpoch);
    if (page.records.length > 0) {
      await context.commitChanges(async () => [
        // The server stores each value as the app uploaded it.
        ...(await buildRecordMerge(database, page.records as SyncRecord[])),
        ...recordCursorEntry.buildUpdate(page.nextCursor),
      ]);
    }
    hasMore = page.hasMore;
  }
}
