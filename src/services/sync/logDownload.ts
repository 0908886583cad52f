import { noop } from 'es-toolkit/function';
import type { Database } from '../../database/database';
import { buildLogUpserts } from '../../database/reviewLogRepository';
import { logQueue } from '../../database/syncQueueRepository';
import { mergeLogs, type ReviewLog } from '../../domain/reviewLog';
import type { SqlStatement } from '../../types/database';
import type { ApiSchemas } from '../api/types';
import { buildStaleMarks } from './replay';
import type { SyncContext } from './syncContext';
import { logCursorEntry, restoreProgressEntry } from './syncState';

type LogPage = ApiSchemas['LogPage'];

const PAGE_SIZE = 2000;

function hasExtraFlag(log: ReviewLog, otherVersion: ReviewLog): boolean {
  return (
    (log.isVoided && !otherVersion.isVoided) || (log.isMarkedWeak && !otherVersion.isMarkedWeak)
  );
}

async function buildLogMerge(database: Database, remoteLogs: ReviewLog[]): Promise<SqlStatement[]> {
  const localLogs = await logQueue.listStoredVersions(database, remoteLogs);
  const localLogsById = new Map(localLogs.map(log => [log.id, log]));
  const syncedLogs: ReviewLog[] = [];
  const pendingLogs: ReviewLog[] = [];
  for (const remote of remoteLogs) {
    const local = localLogsById.get(remote.id);
    if (local && !hasExtraFlag(remote, local)) {
      continue;
    }
    if (local && hasExtraFlag(local, remote)) {
      pendingLogs.push(...mergeLogs([local, remote]));
    } else {
      syncedLogs.push(remote);
    }
  }
  return [
    ...buildLogUpserts(syncedLogs, 'synced'),
    ...buildLogUpserts(pendingLogs, 'pending'),
    ...(await buildStaleMarks(database, [...syncedLogs, ...pendingLogs])),
  ];
}

/** A download counts as a restore if a sign-in started it, or if it has more than one page. */
async function buildProgressUpdate(
  database: Database,
  { logs, hasMore, remainingCount = 0 }: LogPage,
): Promise<SqlStatement[]> {
  const progress = await restoreProgressEntry.getValue(database);
  if (progress === null && !hasMore) {
    return [];
  }
  const downloadedCount = (progress?.downloadedCount ?? 0) + logs.length;
  const totalCount = downloadedCount + remainingCount;
  return restoreProgressEntry.buildUpdate({ downloadedCount, totalCount });
}

/** Commits the page with its cursor, so an interrupted download resumes at the next page. */
async function storePage(context: SyncContext, page: LogPage): Promise<void> {
  const { database } = context;
  await context.verifyEpoch(page.syncEpoch);
  if (page.logs.length > 0) {
    await context.commitChanges(async () => [
      // OpenAPI types `grade` as a number. The server stores only 0 to 3.
      ...(await buildLogMerge(database, page.logs as ReviewLog[])),
      ...(await buildProgressUpdate(database, page)),
      ...logCursorEntry.buildUpdate(page.nextCursor),
    ]);
  }
}

function requestPage({ request }: SyncContext, cursor: string | null): Promise<LogPage> {
  const query = { cursor: cursor ?? undefined, limit: PAGE_SIZE, includeRemainingCount: true };
  return request('get', '/sync/logs', { query });
}

/** Requests each page while the previous one is being stored. */
export async function downloadLogs(context: SyncContext): Promise<void> {
  let page = await requestPage(context, await logCursorEntry.getValue(context.database));
  while (page.hasMore) {
    const nextPage = requestPage(context, page.nextCursor);
    // Without a handler, a failure before the `await` below would count as unhandled.
    nextPage.catch(noop);
    await storePage(context, page);
    page = await nextPage;
  }
  await storePage(context, page);
}
