import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Language } from '../../domain/catalog';
import type { Services } from '../../services/services';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

const LOCAL_QUERY_KEY = 'local';

export type LocalLoader<Data> = (services: Services, language: Language) => Promise<Data>;

export interface LocalQuerySettings {
  keepsPreviousData?: boolean;
}

export async function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  // A read that started before the change would otherwise finish and be cached as fresh.
  await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

export function createLocalQueryKey(queryKey: QueryKey, language: Language): QueryKey {
  return [LOCAL_QUERY_KEY, language, ...queryKey];
}

export function useLocalQueryOptions<Data>(
  queryKey: QueryKey,
  loadData: LocalLoader<Data>,
): UseQueryOptions<Data> {
  const services = useServices();
  const language = useLanguage();
  return {
    queryKey: createLocalQueryKey(queryKey, language),
    queryFn: () => loadData(services, language),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  };
}

/**
 * Reads from SQLite, and reads again after each commit and date change. A screen that is not
 * focused defers that until it is, so a grade does not pay for the screens beneath the review.
 */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  loadData: LocalLoader<Data>,
  settings: LocalQuerySettings = {},
): UseQueryResult<Data> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const options = useLocalQueryOptions(queryKey, loadData);
  // Unlike `useIsFocused`, a listener does not render the screen again when its focus changes.
  useEffect(() => navigation.addListener('focus', () => queryClient.prefetchQuery(options)));
  return useQuery({
    ...options,
    placeholderData: settings.keepsPreviousData ? keepPreviousData : undefined,
    enabled: () => navigation.isFocused(),
  });
}
