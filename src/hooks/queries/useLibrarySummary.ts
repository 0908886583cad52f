import type { UseQueryResult } from '@tanstack/react-query';
import { getLibrarySummary, type LibrarySummary } from '../../services/library';
import { useTabQuery } from './useTabQuery';

export function useLibrarySummary(): UseQueryResult<LibrarySummary> {
  return useTabQuery(['librarySummary'], getLibrarySummary);
}
