import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Language } from '../domain/catalog';
import { findReviewCard, type ReviewCard } from '../services/reviewCard';
import { listDailyCardIds } from '../services/reviewQueue';
import type { Services } from '../services/services';
import { createLocalQueryKey, useLocalQueryOptions } from './queries/useLocalQuery';
import { usePrefetch } from './queries/usePrefetch';
import { useLanguage } from './useLanguage';
import { useStartReview } from './useStartReview';

const QUERY_KEY = ['dailyQueue'];

interface DailyQueue {
  cardIds: string[];
  firstCard: ReviewCard | null;
}

async function loadDailyQueue(services: Services, language: Language): Promise<DailyQueue> {
  const cardIds = await listDailyCardIds(services);
  const firstCard =
    cardIds.length > 0 ? await findReviewCard(services, cardIds[0], language) : null;
  return { cardIds, firstCard };
}

/** Returns a function that starts today's review, whose queue is built ahead of the tap. */
export function useStartDailyReview(): () => void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const startReview = useStartReview();
  usePrefetch(useLocalQueryOptions(QUERY_KEY, loadDailyQueue));

  return useCallback(() => {
    const prefetch = queryClient.getQueryState<DailyQueue>(
      createLocalQueryKey(QUERY_KEY, language),
    );
    const queue = prefetch?.isInvalidated ? undefined : prefetch?.data;
    startReview({
      mode: 'review',
      listCardIds: services => queue?.cardIds ?? listDailyCardIds(services),
      firstCard: queue?.firstCard,
    });
  }, [queryClient, language, startReview]);
}
