import type { UseQueryResult } from '@tanstack/react-query';
import { findTheoryDetail, type TheoryDetail } from '../../services/theories';
import { useLocalQuery } from './useLocalQuery';

export function useTheoryDetail(theoryId: string): UseQueryResult<TheoryDetail | null> {
  return useLocalQuery(
    ['theoryDetail', theoryId],
    (services, language) => findTheoryDetail(services, theoryId, language),
    { keepsPreviousData: true },
  );
}
