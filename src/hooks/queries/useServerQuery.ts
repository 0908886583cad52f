import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { hasErrorCode } from '../../services/api/apiError';
import type { ServerCache } from '../../services/serverCache';
import type { Services } from '../../services/services';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useLocalQuery } from './useLocalQuery';

export interface ServerQuery<Data> {
  data: Data | undefined;
  /** Why the latest fetch failed. */
  error: Error | null;
  isFetching: boolean;
  /** The phone is offline, or the server did not answer. */
  isUnreachable: boolean;
  refetch: () => void;
}

interface ServerQueryOptions {
  isEnabled?: boolean;
  refetchIntervalMs?: number;
}

/** Fetches whenever the calling screen becomes visible or the phone reconnects. */
export function useUncachedServerQuery<Data>(
  queryKey: QueryKey,
  fetchData: (services: Services) => Promise<Data>,
  { isEnabled = true, refetchIntervalMs }: ServerQueryOptions = {},
): ServerQuery<Data> {
  const services = useServices();
  const { lifecycle } = services;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchData(services),
    enabled: isEnabled && isOnline && isFocused && isForeground,
    refetchInterval: refetchIntervalMs,
    networkMode: 'always',
    retry: false,
  });
  const isUnreachable = !isOnline || hasErrorCode(error, 'unreachable', 'service_unavailable');
  return { data, error, isFetching, isUnreachable, refetch };
}

/**
 * Returns the value of `cache` at once, offline too, and refreshes it from the server. The query
 * key is `cache.key` followed by `parameters`, the values that `fetchData` depends on.
 */
export function useServerQuery<Data>(
  cache: ServerCache<Data>,
  fetchData: (services: Services) => Promise<Data>,
  { parameters = [], ...options }: ServerQueryOptions & { parameters?: QueryKey } = {},
): ServerQuery<Data> {
  const cacheQuery = useLocalQuery([cache.key], cache.getValue);
  const query = useUncachedServerQuery(
    [cache.key, ...parameters],
    services => cache.refreshValue(services, fetchData),
    options,
  );
  return {
    ...query,
    data: query.data ?? cacheQuery.data ?? undefined,
    isFetching: query.isFetching || cacheQuery.isPending,
  };
}
