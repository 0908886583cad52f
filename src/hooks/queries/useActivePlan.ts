import type { UseQueryResult } from '@tanstack/react-query';
import { findActivePlan, type ActivePlan } from '../../services/studyPlan';
import { useLocalQuery } from './useLocalQuery';

export function useActivePlan(): UseQueryResult<ActivePlan | null> {
  return useLocalQuery(['activePlan'], services => findActivePlan(services));
}
