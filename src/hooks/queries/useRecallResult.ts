import type { UseQueryResult } from '@tanstack/react-query';
import type { RecallResult } from '../../domain/syncRecord';
import { findRecallResult } from '../../services/recall';
import { useLocalQuery } from './useLocalQuery';

export function useRecallResult(theoryId: string): UseQueryResult<RecallResult | null> {
  return useLocalQuery(['recallResult', theoryId], services =>
    findRecallResult(services, theoryId),
  );
}
