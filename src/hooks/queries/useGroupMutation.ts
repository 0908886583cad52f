import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { groupOverviewCache } from '../../services/groupOverview';
import type { Services } from '../../services/services';
import { useServices } from '../useServices';

/** Stays pending until the overview shows the change. The caller shows `error`. */
export function useGroupMutation<Input = void, Result = void>(
  runUseCase: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn: input => runUseCase(services, input),
    networkMode: 'always',
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: [groupOverviewCache.key] });
      await queryClient.invalidateQueries({ queryKey: [groupOverviewCache.key] });
    },
  });
}
