import type { ReactElement } from 'react';
import { hasPracticeCards, PracticeButton } from '../../components/Library/PracticeButton';
import { SearchResultList } from '../../components/Library/SearchResultList';
import { AppBar, ScreenContainer } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useLibrarySearch } from '../../hooks/queries/useLibrarySearch';
import { useTranslation } from '../../hooks/useTranslation';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useLibrarySearch({ query: '', filter: 'bookmarked' });
  const result = search.resultQuery.data;
  return (
    <ScreenContainer
      header={<AppBar title={t('library.bookmarks')} />}
      footer={hasPracticeCards(result) && <PracticeButton scope={result.scope} counts={result} />}
    >
      <SearchResultList
        search={search}
        emptyState={
          <StateView
            artwork="empty"
            title={t('library.noBookmarksTitle')}
            message={t('library.emptyMessages.bookmarked')}
          />
        }
      />
    </ScreenContainer>
  );
}
