import type { UseQueryResult } from '@tanstack/react-query';
import { getStudiedCardCount } from '../../services/account/accountDeletion';
import { useLocalQuery } from './useLocalQuery';

export function useStudiedCardCount(): UseQueryResult<number> {
  return useLocalQuery(['studiedCardCount'], getStudiedCardCount);
}
