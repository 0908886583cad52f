import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { listDailyCardIds } from '../services/reviewQueue';
import { createLocalQueryOptions } from './queries/useLocalQuery';
import { useServices } from './useServices';
import { useStartReview } from './useStartReview';

// Lets the screen's own query finish first.
const PREFETCH_DELAY_MS = 200;

/** Returns a function that starts today's review, whose queue is built ahead of the tap. */
export function useStartDailyReview(): () => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const startReview = useStartReview();
  const queueQuery = useMemo(
    () => createLocalQueryOptions(['dailyCardIds'], () => listDailyCardIds(services)),
    [services],
  );

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => queryClient.prefetchQuery(queueQuery), PREFETCH_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [queryClient, queueQuery]),
  );

  return useCallback(() => {
    const prefetch = queryClient.getQueryState<string[]>(queueQuery.queryKey);
    const cardIds = prefetch?.isInvalidated ? undefined : prefetch?.data;
    startReview({ mode: 'review', listCardIds: () => cardIds ?? listDailyCardIds(services) });
  }, [services, queryClient, queueQuery, startReview]);
}
