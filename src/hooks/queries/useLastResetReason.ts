import type { UseQueryResult } from '@tanstack/react-query';
import { getLastResetReason, type ResetReason } from '../../services/account/deviceReset';
import { useLocalQuery } from './useLocalQuery';

export function useLastResetReason(): UseQueryResult<ResetReason | null> {
  return useLocalQuery(['lastResetReason'], getLastResetReason);
}
