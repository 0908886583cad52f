import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useDelayedFocusEffect, type ScreenNavigation } from '../useDelayedFocusEffect';

/** Runs `query` shortly after a screen gains focus: that of `navigation`, or else the caller's. */
export function usePrefetch<Data>(
  query: UseQueryOptions<Data>,
  navigation?: ScreenNavigation,
): void {
  const queryClient = useQueryClient();
  const ownNavigation = useNavigation<ScreenNavigation>();
  useDelayedFocusEffect(navigation ?? ownNavigation, () => queryClient.prefetchQuery(query));
}
