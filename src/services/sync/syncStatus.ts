import { countChanges, type ChangeCounts } from '../../database/syncQueueRepository';
import type { Services } from '../services';
import { restoreProgressEntry, type RestoreProgress } from './syncState';

export type { ChangeCounts, RestoreProgress };

export function getPendingChanges({ database }: Services): Promise<ChangeCounts> {
  return countChanges(database, 'pending');
}

export function getRestoreProgress({ database }: Services): Promise<RestoreProgress | null> {
  return restoreProgressEntry.getValue(database);
}
