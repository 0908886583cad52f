import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Services } from '../../services/services';
import { showSnackbar } from '../../store/snackbarStore';
import { useServices } from '../useServices';
import { useTranslation } from '../useTranslation';

/** Runs a use case that needs no network, and reports its failure in the snackbar. */
export function useLocalMutation<Input = void, Result = void>(
  runUseCase: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: input => runUseCase(services, input),
    networkMode: 'always',
    onError: () => showSnackbar(t('common.actionFailed'), 'error'),
  });
}
