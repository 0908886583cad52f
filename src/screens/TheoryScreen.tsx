import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ButtonRow } from '../components/ButtonRow';
import { PlaceholderCard } from '../components/LoadingPlaceholder';
import { QueryView } from '../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../components/Screen';
import { RecallLink } from '../components/Theory/RecallLink';
import { RetiredTheoryView } from '../components/Theory/RetiredTheoryView';
import { TheoryArticle } from '../components/Theory/TheoryArticle';
import { TheoryCardList } from '../components/Theory/TheoryCardList';
import { useLocalMutation } from '../hooks/queries/useLocalMutation';
import { useTheoryDetail } from '../hooks/queries/useTheoryDetail';
import { useStartReview } from '../hooks/useStartReview';
import { useTranslation } from '../hooks/useTranslation';
import { markTheoryRead, type TheoryDetail } from '../services/theories';
import { useToday } from '../store/learnerStore';

type TheoryScreenProps = StaticScreenProps<{
  theoryId: string;
  /** From a `review`, the screen has no footer, so that a second review cannot start. */
  source: 'daily' | 'library' | 'review';
}>;

function TheoryActions({ theory }: { theory: TheoryDetail }): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const readUpdate = useLocalMutation(markTheoryRead);
  const isReadToday = theory.lastReadOn === useToday();
  return (
    <ButtonRow
      secondary={{
        icon: isReadToday ? Check : undefined,
        label: t(isReadToday ? 'theory.readToday' : 'theory.markRead'),
        isDisabled: isReadToday,
        onPress: () => readUpdate.mutate(theory.id),
      }}
      primary={{
        label: t('theory.practice', { count: theory.cardIds.length }),
        isDisabled: theory.cardIds.length === 0,
        onPress: () => startReview({ mode: 'theory', listCardIds: () => theory.cardIds }),
      }}
    />
  );
}

export function TheoryScreen({ route }: TheoryScreenProps): ReactElement {
  const { theoryId, source } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theoryQuery = useTheoryDetail(theoryId);
  const openComparedTheory = (comparedTheoryId: string): void =>
    navigation.dispatch(
      StackActions.push('Theory', {
        theoryId: comparedTheoryId,
        source: source === 'daily' ? 'library' : source,
      }),
    );

  return (
    <ScreenContainer
      header={<AppBar title={t(source === 'daily' ? 'theory.dailyTitle' : 'theory.title')} />}
      footer={
        source !== 'review' && theoryQuery.data && <TheoryActions theory={theoryQuery.data} />
      }
    >
      <ScreenScroll>
        <QueryView query={theoryQuery} placeholder={<PlaceholderCard bodyHeight={480} />}>
          {theory =>
            theory ? (
              <>
                <TheoryArticle theory={theory} onOpenTheory={openComparedTheory} />
                <RecallLink theoryId={theoryId} />
                {source === 'library' && <TheoryCardList theoryId={theoryId} />}
              </>
            ) : (
              <RetiredTheoryView />
            )
          }
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
