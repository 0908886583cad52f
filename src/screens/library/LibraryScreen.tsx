import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SearchLauncher } from '../../components/Library/SearchLauncher';
import { SubjectTile } from '../../components/Library/SubjectTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PlaceholderCard } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SUBJECT_IDS } from '../../domain/catalog';
import { useLibrarySummary } from '../../hooks/queries/useLibrarySummary';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';

const PLACEHOLDER = (
  <View style={layout.grid}>
    {SUBJECT_IDS.map(subjectId => (
      <View key={subjectId} style={layout.gridCell}>
        <PlaceholderCard bodyHeight={39} />
      </View>
    ))}
  </View>
);

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useLibrarySummary();
  const summary = summaryQuery.data;
  const openOwnCards = (): void => navigation.navigate('OwnCards', {});
  const masteryLine = summary && (
    <AppText variant="footnote" color="textMuted">
      {t('library.cardsMastered', {
        masteredCount: summary.masteredCount,
        count: summary.cardCount,
      })}
    </AppText>
  );
  return (
    <ScreenContainer
      header={<LargeAppBar title={t('common.tabs.library')} trailing={masteryLine} />}
    >
      <ScreenScroll>
        <View style={layout.row}>
          <SearchLauncher />
          <IconButton icon={Plus} label={t('library.addCards')} onPress={openOwnCards} />
        </View>
        <QueryView query={summaryQuery} placeholder={PLACEHOLDER}>
          {({ subjects }) => (
            <>
              <View style={layout.grid}>
                {subjects.map(subject => (
                  <SubjectTile key={subject.subjectId} subject={subject} />
                ))}
              </View>
              <ListCard>
                <ListRow
                  icon={SquarePen}
                  tone="accentSubtle"
                  title={t('ownCards.title')}
                  subtitle={t('ownCards.description')}
                  onPress={openOwnCards}
                />
                <ListRow
                  icon={Bookmark}
                  tone="info"
                  title={t('library.bookmarks')}
                  subtitle={t('library.bookmarksDescription')}
                  onPress={() => navigation.navigate('Bookmarks')}
                />
              </ListCard>
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
