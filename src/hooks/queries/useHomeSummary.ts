import type { UseQueryResult } from '@tanstack/react-query';
import { getHomeSummary, type HomeSummary } from '../../services/homeSummary';
import { useLocalQueryOptions } from './useLocalQuery';
import { usePrefetch } from './usePrefetch';
import { useTabQuery } from './useTabQuery';

const QUERY_KEY = ['homeSummary'];

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useTabQuery(QUERY_KEY, getHomeSummary);
}

/** Reads the summary ahead of a return to Home, so that Home never shows the previous counts. */
export function useHomeSummaryPrefetch(): void {
  usePrefetch(useLocalQueryOptions(QUERY_KEY, getHomeSummary));
}
