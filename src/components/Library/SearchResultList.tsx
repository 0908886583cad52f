import { useNavigation } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { CardScope, LibraryCard } from '../../domain/library';
import type { LibrarySearch } from '../../hooks/queries/useLibrarySearch';
import type { TheoryProgress } from '../../services/library';
import { SPACING } from '../../theme/tokens';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { ScreenList } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { CardRow } from './CardRow';
import { ListHeader } from './ListHeader';
import { ListSegment } from './ListSegment';
import { TheoryRow } from './TheoryRow';

type SearchItem = TheoryProgress | LibraryCard;

// Each keystroke replaces the rows, so few are kept mounted outside the viewport.
const WINDOW_SIZE = 3;
const VISIBLE_ROW_COUNT = 8;
const NO_RESULT = { theories: [], cards: [], cardCount: 0, scope: {} };

/** A filter alone hides the answers, because its list precedes a review of the same cards. */
function getCardSubtitle(
  card: LibraryCard,
  { filter, searchTerms = [] }: CardScope,
): string | null {
  if (filter === 'noted') {
    return card.note;
  }
  return filter === 'own' || searchTerms.length > 0 ? card.answer : null;
}

interface SearchRowProps {
  item: SearchItem;
  scope: CardScope;
}

function SearchRow({ item, scope }: SearchRowProps): ReactElement {
  const navigation = useNavigation();
  return 'title' in item ? (
    <TheoryRow
      theory={item}
      onPress={() => navigation.navigate('Theory', { theoryId: item.id, source: 'library' })}
    />
  ) : (
    <CardRow card={item} subtitle={getCardSubtitle(item, scope)} />
  );
}

const MemoizedSearchRow = memo(SearchRow);

/** A row below the fold updates after the visible ones. */
function DeferredSearchRow({ item, scope }: SearchRowProps): ReactElement {
  return <MemoizedSearchRow item={useDeferredValue(item)} scope={useDeferredValue(scope)} />;
}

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
  const { t } = useTranslation();
  const { theories, cards, cardCount, scope } = resultQuery.isSuccess
    ? resultQuery.data
    : NO_RESULT;
  // Stable while a new query loads, so that the keystroke itself renders no row.
  const items = useMemo(() => [...theories, ...cards], [theories, cards]);

  const renderItem = useCallback(
    ({ item, index }: { item: SearchItem; index: number }): ReactElement => {
      const isTheory = index < theories.length;
      const sectionIndex = isTheory ? index : index - theories.length;
      const Row = index < VISIBLE_ROW_COUNT ? MemoizedSearchRow : DeferredSearchRow;
      const count = isTheory ? theories.length : cardCount;
      return (
        <>
          {sectionIndex === 0 && (
            <View style={[styles.sectionHeader, index > 0 && styles.secondSection]}>
              <SectionHeader
                title={t(isTheory ? 'library.theoryCount' : 'library.cardCount', { count })}
              />
            </View>
          )}
          <ListSegment index={sectionIndex} itemCount={count}>
            <Row item={item} scope={scope} />
          </ListSegment>
        </>
      );
    },
    [theories.length, cardCount, scope, t],
  );

  return (
    <ScreenList<SearchItem>
      data={items}
      // The rows hold no state, so keying by index lets a keystroke reuse the mounted ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={renderItem}
      initialNumToRender={VISIBLE_ROW_COUNT}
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

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: SPACING.stackGap },
  secondSection: { paddingTop: SPACING.stackGap },
});
