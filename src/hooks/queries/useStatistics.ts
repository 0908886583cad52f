import type { UseQueryResult } from '@tanstack/react-query';
import type { PeriodUnit } from '../../domain/period';
import { getStatistics, type Statistics } from '../../services/statistics';
import { useTabQuery } from './useTabQuery';

export function useStatistics(unit: PeriodUnit, offset: number): UseQueryResult<Statistics> {
  return useTabQuery(
    ['statistics', unit, offset],
    services => getStatistics(services, unit, offset),
    {
      keepsPreviousData: true,
    },
  );
}
