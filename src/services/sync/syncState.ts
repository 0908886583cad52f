import { defineMetadataEntry } from '../../database/metadataRepository';
import { buildSyncStatusReset } from '../../database/syncQueueRepository';
import type { SqlStatement } from '../../types/database';

export interface RestoreProgress {
  downloadedCount: number;
  /** Null until the first page of logs has arrived. */
  totalCount: number | null;
}

export const syncEpochEntry = defineMetadataEntry<number>('syncEpoch');
export const logCursorEntry = defineMetadataEntry<string>('logCursor');
export const recordCursorEntry = defineMetadataEntry<string>('recordCursor');
export const restoreProgressEntry = defineMetadataEntry<RestoreProgress>('restoreProgress');

/** Makes the next run upload and download everything. Both directions are idempotent. */
export function buildSyncReset(): SqlStatement[] {
  return [
    ...buildSyncStatusReset(),
    ...[syncEpochEntry, logCursorEntry, recordCursorEntry, restoreProgressEntry].flatMap(entry =>
      entry.buildUpdate(null),
    ),
  ];
}
