import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { listDailyCardIds } from '../services/reviewQueue';
import { createLocalQueryOptions } from './queries/useLocalQuery';
import { usePrefetch } from './queries/usePrefetch';
import { useServices } from './useServices';
import { useStartReview } from './useStartReview';

/** Returns a function that starts today's review, whose queue is built ahead of the tap. */
export function useStartDailyReview(): () => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const startReview = useStartReview();
  const queueQuery = useMemo(
    () => createLocalQueryOptions(['dailyCardIds'], () => listDailyCardIds(services)),
    [services],
  );
  usePrefetch(queueQuery);

  return useCallback(() => {
    const prefetch = queryClient.getQueryState<string[]>(queueQuery.queryKey);
    const cardIds = prefetch?.isInvalidated ? undefined : prefetch?.data;
    startReview({ mode: 'review', listCardIds: () => cardIds ?? listDailyCardIds(services) });
  }, [services, queryClient, queueQuery, startReview]);
}
