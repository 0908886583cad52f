import type { UseQueryResult } from '@tanstack/react-query';
import type { GoldenHour } from '../../domain/timeOfDay';
import { listGoldenHours } from '../../services/goldenHours';
import { useLocalQuery } from './useLocalQuery';

export function useGoldenHours(): UseQueryResult<GoldenHour[]> {
  return useLocalQuery(['goldenHours'], listGoldenHours);
}
