import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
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
  const cardLimit = paging.requestKey === requestKey ? paging.cardLimit : PAGE_SIZE;
  const resultQuery = useLocalQuery(
    ['librarySearch', request, cardLimit],
    (services, language) => searchLibrary(services, { ...request, cardLimit }, language),
    { keepsPreviousData: true },
  );
  const loadNextPage = (): void => {
    if (resultQuery.data?.cards.length === cardLimit) {
      setPaging({ requestKey, cardLimit: cardLimit + PAGE_SIZE });
    }
  };
  return { resultQuery, loadNextPage };
}
