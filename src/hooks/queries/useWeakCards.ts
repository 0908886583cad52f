import type { UseQueryResult } from '@tanstack/react-query';
import { listWeakCards } from '../../database/weakCardRepository';
import type { WeakCard } from '../../domain/weakCards';
import { useLocalQuery } from './useLocalQuery';

export function useWeakCards(): UseQueryResult<WeakCard[]> {
  return useLocalQuery(['weakCards'], ({ database }, language) =>
    listWeakCards(database, language),
  );
}
