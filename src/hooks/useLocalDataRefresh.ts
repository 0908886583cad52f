import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { refreshLearnerStore, useLearnerStore } from '../store/learnerStore';
import { invalidateLocalQueries } from './queries/useLocalQuery';
import { useServices } from './useServices';

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Keeps the learner store and the local queries current with the database and the clock. */
export function useLocalDataRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshStore = (): void => {
      refreshLearnerStore(services).catch(error =>
        console.warn('refreshLearnerStore failed; the next poll retries', error),
      );
    };
    // Deferred, so that these reads do not queue ahead of the next card's after a grade.
    const scheduleStoreRefresh = debounce(refreshStore, 0);
    const intervalId = setInterval(refreshStore, CLOCK_POLL_INTERVAL_MS);
    const unsubscribers = [
      services.settings.subscribe(refreshStore),
      services.lifecycle.subscribe(refreshStore),
      services.database.subscribe(scheduleStoreRefresh),
      services.database.subscribe(() => invalidateLocalQueries(queryClient)),
      useLearnerStore.subscribe((state, previousState) => {
        if (state.today !== previousState.today || state.quota.tier !== previousState.quota.tier) {
          invalidateLocalQueries(queryClient);
        }
      }),
    ];
    return () => {
      clearInterval(intervalId);
      scheduleStoreRefresh.cancel();
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [services, queryClient]);
}
