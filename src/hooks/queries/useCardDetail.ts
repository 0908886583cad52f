import type { UseQueryResult } from '@tanstack/react-query';
import { findCardDetail, type CardDetail } from '../../services/cardDetail';
import { useLocalQuery } from './useLocalQuery';

export function useCardDetail(cardId: string): UseQueryResult<CardDetail | null> {
  return useLocalQuery(['cardDetail', cardId], (services, language) =>
    findCardDetail(services, cardId, language),
  );
}
