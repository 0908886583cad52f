import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

// Lets the screen's own queries finish first.
const PREFETCH_DELAY_MS = 200;

/** Runs `query`, which must be memoized, shortly after the screen gains focus. */
export function usePrefetch<Data>(query: UseQueryOptions<Data>): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => queryClient.prefetchQuery(query), PREFETCH_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [queryClient, query]),
  );
}
