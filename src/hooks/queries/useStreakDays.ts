import type { UseQueryResult } from '@tanstack/react-query';
import { getStreakDays } from '../../services/homeSummary';
import { useLocalQuery } from './useLocalQuery';

export function useStreakDays(): UseQueryResult<number> {
  return useLocalQuery(['streakDays'], getStreakDays);
}
