import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { PlaceholderCard } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { RecallExercise, type CompletedRecall } from '../../components/Recall/RecallExercise';
import { RecallSummary } from '../../components/Recall/RecallSummary';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { RetiredTheoryView } from '../../components/Theory/RetiredTheoryView';
import { useTheoryDetail } from '../../hooks/queries/useTheoryDetail';
import { useTranslation } from '../../hooks/useTranslation';

interface RecallStepProps {
  theoryIds: string[];
  theoryIndex: number;
  onClose: () => void;
  onSkip: () => void;
  onSaved: (recall: CompletedRecall) => void;
}

function RecallStep({
  theoryIds,
  theoryIndex,
  onClose,
  onSkip,
  onSaved,
}: RecallStepProps): ReactElement {
  const { t } = useTranslation();
  const theoryQuery = useTheoryDetail(theoryIds[theoryIndex]);
  const isRun = theoryIds.length > 1;
  const progress = isRun && (
    <AppText
      variant="footnote"
      color="textMuted"
    >{`${theoryIndex + 1} / ${theoryIds.length}`}</AppText>
  );
  const header = <AppBar title={t('recall.title')} onClose={onClose} trailing={progress} />;

  return theoryQuery.data ? (
    <RecallExercise
      theory={theoryQuery.data}
      header={header}
      saveLabel={t(theoryIndex + 1 < theoryIds.length ? 'recall.saveAndContinue' : 'recall.save')}
      onSkip={isRun ? onSkip : null}
      onSaved={onSaved}
    />
  ) : (
    <ScreenContainer header={header}>
      <ScreenScroll>
        <QueryView query={theoryQuery} placeholder={<PlaceholderCard bodyHeight={260} />}>
          {() => <RetiredTheoryView action={{ label: t('common.skip'), onPress: onSkip }} />}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}

export function RecallScreen({ route }: StaticScreenProps<{ theoryIds: string[] }>): ReactElement {
  const { theoryIds } = route.params;
  const navigation = useNavigation();
  const [theoryIndex, setTheoryIndex] = useState(0);
  const [recalls, setRecalls] = useState<CompletedRecall[]>([]);
  const showNextTheory = (): void => setTheoryIndex(theoryIndex + 1);
  const completeTheory = (recall: CompletedRecall): void => {
    setRecalls([...recalls, recall]);
    showNextTheory();
  };

  // Leaving by a navigation action lets the discard guard ask about typed text.
  const closeRun = (): void =>
    recalls.length > 0
      ? navigation.dispatch(StackActions.replace('RecallSummary', { recalls }))
      : navigation.goBack();
  return theoryIndex < theoryIds.length ? (
    <RecallStep
      key={theoryIndex}
      theoryIds={theoryIds}
      theoryIndex={theoryIndex}
      onClose={closeRun}
      onSkip={showNextTheory}
      onSaved={completeTheory}
    />
  ) : (
    <RecallSummary recalls={recalls} />
  );
}
