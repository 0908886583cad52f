import type { UseQueryResult } from '@tanstack/react-query';
import {
  getDefaultWeeklyReport,
  getWeeklyReport,
  type WeeklyReport,
} from '../../services/report/weeklyReport';
import { useLocalQuery } from './useLocalQuery';

/** `weekOffset` is null until the learner picks a week. */
export function useWeeklyReport(weekOffset: number | null): UseQueryResult<WeeklyReport> {
  return useLocalQuery(
    ['weeklyReport', weekOffset],
    (services, language) =>
      weekOffset === null
        ? getDefaultWeeklyReport(services, language)
        : getWeeklyReport(services, weekOffset, language),
    { keepsPreviousData: true },
  );
}
