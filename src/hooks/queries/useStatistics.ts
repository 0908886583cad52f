import type { UseQueryResult } from '@tanstack/react-query';
import type { PeriodUnit } from '../../domain/period';
import { getStatistics, type Statistics } from '../../services/statistics';
import { useLocalQuery } from './useLocalQuery';

export function useStatistics(unit: PeriodUnit, offset: number): UseQueryResult<Statistics> {
  return useLocalQuery(
    ['statistics', unit, offset],
    services => getStatistics(services, unit, offset),
    {
      keepsPreviousData: true,
    },
  );
}
