import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Services } from '../../services/services';
import { useServices } from '../useServices';

/** Runs an account use case. Offline it fails at once, and the caller shows `error`. */
export function useAccountMutation<Input = void, Result = void>(
  runUseCase: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  return useMutation({ mutationFn: input => runUseCase(services, input), networkMode: 'always' });
}
