import type { UseQueryResult } from '@tanstack/react-query';
import { getHomeSummary, type HomeSummary } from '../../services/homeSummary';
import { useLocalQuery } from './useLocalQuery';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useLocalQuery(['homeSummary'], getHomeSummary);
}
