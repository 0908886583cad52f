import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { searchLibrary, type SearchRequest, type SearchResult } from '../../services/librarySearch';
import { useLocalQuery } from './useLocalQuery';

const PAGE_SIZE = 50;

export interface LibrarySearch {
  resultQuery: UseQueryResult<SearchResult>;
  loadNextPage: () => void;
}

export function useLibrarySearch(request: Omit<SearchRequest, 'cardLimit'>): LibrarySearch {
  const requestKey = JSON.stringify(request);
  const [paging, setPaging] = useState({ requestKey, cardLimit: PAGE_SIZE });
  if (paging.requestKey !== requestKey) {
    setPaging({ requestKey, cardLimit: PAGE_SIZE });
  }
  const { cardLimit } = paging;
  const resultQuery = useLocalQuery(
    ['librarySearch', request, cardLimit],
    (services, language) => searchLibrary(services, { ...request, cardLimit }, language),
    { keepsPreviousData: true },
  );
  const loadedCount = resultQuery.data?.cards.length;
  const loadNextPage = useCallback(() => {
    if (loadedCount === cardLimit) {
      setPaging(current => ({ ...current, cardLimit: cardLimit + PAGE_SIZE }));
    }
  }, [loadedCount, cardLimit]);
  return { resultQuery, loadNextPage };
}
