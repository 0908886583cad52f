import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { hasPracticeCards, PracticeButton } from '../../components/Library/PracticeButton';
import { SearchResultList } from '../../components/Library/SearchResultList';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { AppBar, ScreenContainer } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { SubjectId } from '../../domain/catalog';
import { useLibrarySearch } from '../../hooks/queries/useLibrarySearch';
import { useTranslation } from '../../hooks/useTranslation';

export function OwnCardsScreen({
  route,
}: StaticScreenProps<{ subjectId?: SubjectId }>): ReactElement {
  const { subjectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useLibrarySearch({ query: '', filter: 'own', subjectId });
  const result = search.resultQuery.data;
  const title = subjectId
    ? t('ownCards.subjectTitle', { subject: t(`common.subjects.${subjectId}`) })
    : t('ownCards.title');
  const exportButton = (
    <IconButton
      icon={Share}
      label={t('ownCards.export.title')}
      onPress={() => navigation.navigate('DataExport')}
    />
  );
  return (
    <ScreenContainer
      header={<AppBar title={title} trailing={exportButton} />}
      footer={hasPracticeCards(result) && <PracticeButton scope={result.scope} counts={result} />}
    >
      <SearchResultList
        search={search}
        header={
          <ListCard>
            <ListRow
              icon={Plus}
              tone="accentSubtle"
              title={t('ownCards.newCard')}
              subtitle={t('ownCards.newCardDescription')}
              onPress={() => navigation.navigate('OwnCardEditor', { subjectId })}
            />
            <ListRow
              icon={ClipboardPaste}
              tone="info"
              title={t('ownCards.import.title')}
              subtitle={t('ownCards.import.description')}
              onPress={() => navigation.navigate('CardImport', { subjectId })}
            />
          </ListCard>
        }
        emptyState={
          <StateView
            artwork="empty"
            title={t('ownCards.emptyTitle')}
            message={t('ownCards.emptyMessage')}
          />
        }
      />
    </ScreenContainer>
  );
}
