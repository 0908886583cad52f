import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { trackAppOpens } from '../services/analytics';
import { startSyncScheduler } from '../services/sync/syncScheduler';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

function isServerQuery({ queryKey: [scope] }: Query): boolean {
  return scope !== 'startup' && scope !== 'local';
}

/** Runs automatic sync, and keeps the cached data of one account from being shown to the next. */
export function useAccountLifecycle(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnboarded = useSetting('isOnboarded');

  useEffect(() => startSyncScheduler(services), [services]);
  useEffect(() => trackAppOpens(services), [services]);

  useEffect(
    () =>
      services.session.subscribe(({ owner }, { owner: previousOwner }) => {
        if (owner && previousOwner && owner.userId !== previousOwner.userId) {
          queryClient.resetQueries({ predicate: isServerQuery });
        }
      }),
    [services, queryClient],
  );

  // A reset has unmounted the study screens by now, which leaves their queries inactive.
  useEffect(() => {
    if (!isOnboarded) {
      queryClient.removeQueries({ type: 'inactive' });
    }
  }, [isOnboarded, queryClient]);
}
