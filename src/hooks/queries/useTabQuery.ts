import { useNavigation } from '@react-navigation/native';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import {
  useLocalQuery,
  useLocalQueryOptions,
  type LocalLoader,
  type LocalQuerySettings,
} from './useLocalQuery';
import { usePrefetch } from './usePrefetch';

/** A local query that a hidden tab also runs on each return to the tabs, so that it opens current. */
export function useTabQuery<Data>(
  queryKey: QueryKey,
  loadData: LocalLoader<Data>,
  settings?: LocalQuerySettings,
): UseQueryResult<Data> {
  usePrefetch(useLocalQueryOptions(queryKey, loadData), useNavigation().getParent());
  return useLocalQuery(queryKey, loadData, settings);
}
