import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { searchLibrary, type SearchRequest, type SearchResult } from '../../services/librarySearch';
import { useLocalQuery, useLocalQueryOptions } from './useLocalQuery';
import { usePrefetch } from './usePrefetch';

const PAGE_SIZE = 50;
// A rare word, so that every search text is read to its end.
const WARM_UP_REQUEST: SearchRequest = { query: 'quiz', filter: 'all', cardLimit: PAGE_SIZE };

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

/** Loads the search texts into SQLite's page cache before the first keystroke. */
export function useSearchWarmUp(): void {
  usePrefetch(
    useLocalQueryOptions(['searchWarmUp'], (services, language) =>
      searchLibrary(services, WARM_UP_REQUEST, language),
    ),
  );
}
