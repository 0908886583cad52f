import type { UseQueryResult } from '@tanstack/react-query';
import { getPendingChanges, type ChangeCounts } from '../../services/sync/syncStatus';
import { useLocalQuery } from './useLocalQuery';

export function usePendingChanges(): UseQueryResult<ChangeCounts> {
  return useLocalQuery(['pendingChanges'], getPendingChanges);
}
