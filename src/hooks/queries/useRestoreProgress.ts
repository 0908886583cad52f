import type { UseQueryResult } from '@tanstack/react-query';
import { getRestoreProgress, type RestoreProgress } from '../../services/sync/syncStatus';
import { useLocalQuery } from './useLocalQuery';

export function useRestoreProgress(): UseQueryResult<RestoreProgress | null> {
  return useLocalQuery(['restoreProgress'], getRestoreProgress);
}
