import type { UseQueryResult } from '@tanstack/react-query';
import type { CardAnnotations } from '../../domain/cardAnnotations';
import { getCardAnnotations } from '../../services/cardAnnotations';
import { useLocalQuery } from './useLocalQuery';

export function useCardAnnotations(cardId: string): UseQueryResult<CardAnnotations> {
  return useLocalQuery(['cardAnnotations', cardId], services =>
    getCardAnnotations(services, cardId),
  );
}
