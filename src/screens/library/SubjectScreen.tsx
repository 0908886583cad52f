import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit/array';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ExpandableTheory } from '../../components/Library/ExpandableTheory';
import { ListHeader } from '../../components/Library/ListHeader';
import { ListSegment } from '../../components/Library/ListSegment';
import { hasPracticeCards, PracticeButton } from '../../components/Library/PracticeButton';
import { SubjectSummary } from '../../components/Library/SubjectSummary';
import { PlaceholderCard, PlaceholderList } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenList } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StateView } from '../../components/StateView';
import type { SubjectId } from '../../domain/catalog';
import { useSubjectDetail } from '../../hooks/queries/useSubjectDetail';
import { useTranslation } from '../../hooks/useTranslation';

const PLACEHOLDER = (
  <>
    <PlaceholderCard bodyHeight={68} />
    <PlaceholderList rowCount={7} />
  </>
);

export function SubjectScreen({
  route,
}: StaticScreenProps<{ subjectId: SubjectId }>): ReactElement {
  const { subjectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detailQuery = useSubjectDetail(subjectId);
  const detail = detailQuery.isSuccess ? detailQuery.data : null;
  const theories = detail?.theories ?? [];
  // The list unmounts distant rows, so a row cannot hold this state itself.
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleTheory = useCallback((id: string) => setExpandedIds(ids => xor(ids, [id])), []);
  const searchButton = (
    <IconButton
      icon={Search}
      label={t('library.searchSubject')}
      onPress={() => navigation.navigate('LibrarySearch', { subjectId })}
    />
  );
  return (
    <ScreenContainer
      header={<AppBar title={t(`common.subjects.${subjectId}`)} trailing={searchButton} />}
      footer={
        hasPracticeCards(detail) && (
          <PracticeButton
            scope={{ subjectId, filter: detail.dueCount > 0 ? 'due' : 'all' }}
            counts={detail}
          />
        )
      }
    >
      <ScreenList
        data={theories}
        renderItem={({ item, index }) => (
          <ListSegment index={index} itemCount={theories.length}>
            <ExpandableTheory
              theory={item}
              isExpanded={expandedIds.includes(item.id)}
              onToggle={toggleTheory}
            />
          </ListSegment>
        )}
        ListHeaderComponent={
          detail && (
            <ListHeader>
              <SubjectSummary subjectId={subjectId} detail={detail} />
              <SectionHeader
                title={t('library.theoryCount', { count: theories.length })}
                detail={t('library.masteryColumn')}
              />
            </ListHeader>
          )
        }
        ListEmptyComponent={
          <QueryView query={detailQuery} placeholder={PLACEHOLDER}>
            {() => (
              <StateView
                artwork="empty"
                title={t('library.noTheoriesTitle')}
                message={t('library.emptyMessages.own')}
              />
            )}
          </QueryView>
        }
      />
    </ScreenContainer>
  );
}
