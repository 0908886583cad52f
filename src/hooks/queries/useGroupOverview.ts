import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { findCachedGroupOverview, refreshGroupOverview } from '../../services/groupOverview';
import type { GroupRanking, Membership } from '../../services/groups';
import { useIsPremium } from '../../store/learnerStore';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useLocalQuery } from './useLocalQuery';

export const GROUP_OVERVIEW_KEY = 'groupOverview';

const REFRESH_INTERVAL_MS = 60_000;

export interface GroupOverviewQuery {
  memberships?: Membership[];
  rankings?: GroupRanking[];
  isFetching: boolean;
  error: Error | null;
  refetch: () => void;
}

/** Returns the cached overview at once, and refreshes it whenever the screen becomes visible. */
export function useGroupOverview(): GroupOverviewQuery {
  const services = useServices();
  const { lifecycle } = services;
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const cacheQuery = useLocalQuery([GROUP_OVERVIEW_KEY], findCachedGroupOverview);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [GROUP_OVERVIEW_KEY, isPremium],
    queryFn: () => refreshGroupOverview(services, isPremium),
    enabled: isOnline && isFocused && isForeground,
    refetchInterval: REFRESH_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });
  return {
    ...(data ?? cacheQuery.data),
    isFetching: isFetching || cacheQuery.isPending,
    error,
    refetch,
  };
}
