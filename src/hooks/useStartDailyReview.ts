import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listDailyCardIds } from '../services/reviewQueue';
import { createLocalQueryKey, useLocalQueryOptions } from './queries/useLocalQuery';
import { usePrefetch } from './queries/usePrefetch';
import { useLanguage } from './useLanguage';
import { useStartReview } from './useStartReview';

const QUERY_KEY = ['dailyCardIds'];

/** Returns a function that starts today's review, whose queue is built ahead of the tap. */
export function useStartDailyReview(): () => void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const startReview = useStartReview();
  usePrefetch(useLocalQueryOptions(QUERY_KEY, listDailyCardIds));

  return useCallback(() => {
    const prefetch = queryClient.getQueryState<string[]>(createLocalQueryKey(QUERY_KEY, language));
    const cardIds = prefetch?.isInvalidated ? undefined : prefetch?.data;
    startReview({ mode: 'review', listCardIds: services => cardIds ?? listDailyCardIds(services) });
  }, [queryClient, language, startReview]);
}
