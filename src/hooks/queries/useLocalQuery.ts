import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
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
    queryKey: [LOCAL_QUERY_KEY, language, ...queryKey],
    queryFn: () => loadData(services, language),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}
