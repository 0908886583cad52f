import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { OwnCard } from '../../domain/syncRecord';
import { findOwnCard } from '../../services/ownCards';
import { useLocalQuery } from './useLocalQuery';

/** Each mount has its own cache entry, so that a form never starts from an outdated version. */
export function useOwnCard(cardId: string): UseQueryResult<OwnCard | null> {
  return useLocalQuery(['ownCard', cardId, useId()], services => findOwnCard(services, cardId));
}
