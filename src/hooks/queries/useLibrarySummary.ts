import type { UseQueryResult } from '@tanstack/react-query';
import { getLibrarySummary, type LibrarySummary } from '../../services/library';
import { useLocalQuery } from './useLocalQuery';

export function useLibrarySummary(): UseQueryResult<LibrarySummary> {
  return useLocalQuery(['librarySummary'], getLibrarySummary);
}
