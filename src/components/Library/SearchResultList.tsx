import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, type FlatList } from 'react-native';
import type { LibrarySearch } from '../../hooks/queries/useLibrarySearch';
import type { SearchResult } from '../../services/librarySearch';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { ScreenList, ScreenScroll } from '../Screen';
import { ListHeader } from './ListHeader';
import { listSearchItems, SearchRow, type SearchItem } from './SearchRow';

// Each keystroke replaces the rows, so few are kept mounted outside the viewport.
const WINDOW_SIZE = 3;
// The rows that fit above the keyboard. They update before the others.
const URGENT_ROW_COUNT = 4;
const INITIAL_ROW_COUNT = 8;

interface MatchListProps {
  result: SearchResult;
  header: ReactNode;
  onEndReached: () => void;
}

/** Memoized, so that a keystroke does not render it until its result has loaded. */
const MatchList = memo(function MatchListView({
  result,
  header,
  onEndReached,
}: MatchListProps): ReactElement {
  const listRef = useRef<FlatList<SearchItem>>(null);
  const items = useMemo(() => listSearchItems(result), [result]);
  const deferredItems = useDeferredValue(items);
  const scopeKey = JSON.stringify(result.scope);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scopeKey]);
  return (
    <ScreenList
      ref={listRef}
      data={[
        ...items.slice(0, URGENT_ROW_COUNT),
        ...deferredItems.slice(URGENT_ROW_COUNT, items.length),
      ]}
      // The rows hold no state, so keying by index lets a keystroke reuse the mounted ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => <SearchRow item={item} index={index} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={onEndReached}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
    />
  );
});

interface SearchResultListProps {
  search: LibrarySearch;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** Lists the matching theories and then the matching cards, each under its count. */
export function SearchResultList({
  search: { resultQuery, loadNextPage },
  header,
  emptyState,
}: SearchResultListProps): ReactElement {
  const result = resultQuery.isSuccess ? resultQuery.data : null;
  return result && result.theories.length + result.cards.length > 0 ? (
    <MatchList result={result} header={header} onEndReached={loadNextPage} />
  ) : (
    <ScreenScroll>
      {header}
      <QueryView query={resultQuery} placeholder={<PlaceholderList rowCount={6} />}>
        {() => emptyState}
      </QueryView>
    </ScreenScroll>
  );
}
