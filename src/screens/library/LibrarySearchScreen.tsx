import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../components/Library/FilterChips';
import { hasPracticeCards, PracticeButton } from '../../components/Library/PracticeButton';
import { SearchField } from '../../components/Library/SearchField';
import { SearchResultList } from '../../components/Library/SearchResultList';
import { AppBar, ScreenContainer } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { SubjectId } from '../../domain/catalog';
import type { CardFilter } from '../../domain/library';
import { useLibrarySearch, useSearchWarmUp } from '../../hooks/queries/useLibrarySearch';
import { useTranslation } from '../../hooks/useTranslation';

type LibrarySearchScreenProps = StaticScreenProps<{
  subjectId?: SubjectId;
  /** The initial filter. Without one, the screen opens with the keyboard. */
  filter?: CardFilter;
}>;

export function LibrarySearchScreen({ route }: LibrarySearchScreenProps): ReactElement {
  const { subjectId, filter: initialFilter } = route.params;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter ?? 'all');
  const search = useLibrarySearch({ query, filter, subjectId });
  useSearchWarmUp();
  const result = search.resultQuery.data;
  const emptyText =
    query.trim() === ''
      ? { title: t('library.emptyTitle'), message: t(`library.emptyMessages.${filter}`) }
      : { title: t('library.noMatchesTitle'), message: t('library.noMatchesMessage') };
  return (
    <ScreenContainer
      header={
        <>
          <AppBar title={t(subjectId ? `common.subjects.${subjectId}` : 'library.search')} />
          <View style={styles.controls}>
            <SearchField query={query} autoFocus={!initialFilter} onChange={setQuery} />
            <FilterChips selectedFilter={filter} onChange={setFilter} />
          </View>
        </>
      }
      footer={
        filter !== 'all' &&
        hasPracticeCards(result) && <PracticeButton scope={result.scope} counts={result} />
      }
    >
      <SearchResultList search={search} emptyState={<StateView artwork="empty" {...emptyText} />} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ controls: { gap: 10, paddingVertical: 6 } });
