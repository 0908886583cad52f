import type { UseQueryResult } from '@tanstack/react-query';
import { getCardPage, type CardPage } from '../../services/library';
import { useLocalQuery } from './useLocalQuery';

export function useTheoryCards(theoryId: string): UseQueryResult<CardPage> {
  return useLocalQuery(['theoryCards', theoryId], (services, language) =>
    getCardPage(services, { theoryId }, Number.MAX_SAFE_INTEGER, language),
  );
}
