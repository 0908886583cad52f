import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Language } from '../../domain/catalog';
import type { Services } from '../../services/services';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

const LOCAL_QUERY_KEY = 'local';

export async function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  // A read that started before the change would otherwise finish and be cached as fresh.
  await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

export function createLocalQueryOptions<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: loadData,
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
  loadData: (services: Services, language: Language) => Promise<Data>,
  options: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const services = useServices();
  const language = useLanguage();
  return useQuery({
    ...createLocalQueryOptions([language, ...queryKey], () => loadData(services, language)),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}
