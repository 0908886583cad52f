import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { LibrarySearch } from '../../hooks/queries/useLibrarySearch';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { ScreenList } from '../Screen';
import { ListHeader } from './ListHeader';
import { listSearchItems, SearchRow } from './SearchRow';

// Each keystroke replaces the rows, so few are kept mounted outside the viewport.
const WINDOW_SIZE = 3;
// The rows that fit above the keyboard. They update before the others.
const URGENT_ROW_COUNT = 5;
const INITIAL_ROW_COUNT = 8;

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
  const items = useMemo(() => (result ? listSearchItems(result) : []), [result]);
  const deferredItems = useDeferredValue(items);
  return (
    <ScreenList
      data={[
        ...items.slice(0, URGENT_ROW_COUNT),
        ...deferredItems.slice(URGENT_ROW_COUNT, items.length),
      ]}
      // The rows hold no state, so keying by index lets a keystroke reuse the mounted ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => <SearchRow item={item} index={index} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={loadNextPage}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
      ListEmptyComponent={
        <QueryView query={resultQuery} placeholder={<PlaceholderList rowCount={6} />}>
          {() => emptyState}
        </QueryView>
      }
    />
  );
}
