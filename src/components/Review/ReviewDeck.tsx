import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { CardAttempt } from '../../store/cardAttempt';
import { useLearnerStore } from '../../store/learnerStore';
import type { ReviewStore } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { EntranceView } from '../EntranceView';
import { ErrorView } from '../ErrorView';
import { LoadingPlaceholder, PlaceholderCard } from '../LoadingPlaceholder';
import { ScreenScroll } from '../Screen';
import { AnswerSide } from './AnswerSide';
import { QuestionSide } from './QuestionSide';
import { SideLayer } from './SideLayer';

function useNextCardPrefetch(store: ReviewStore, attempt: CardAttempt | null): void {
  const { sync } = useServices();
  const remainingCardCount = useLearnerStore(state => state.quota.remainingCardCount);
  useEffect(() => {
    // The timer lets the open card appear first.
    const timeoutId = setTimeout(store.getState().prefetchNextCard, 0);
    return () => clearTimeout(timeoutId);
  }, [store, attempt?.card, remainingCardCount]);
  // A sync run may have downloaded a grade, an edit or a suspension of the prefetched card.
  useEffect(
    () => sync.subscribe(({ isSyncing }) => !isSyncing && store.getState().prefetchNextCard()),
    [store, sync],
  );
}

function useSideAnnouncement(attempt: CardAttempt | null): void {
  const announcement = attempt?.isRevealed ? attempt.card.answer : attempt?.card.prompt;
  useEffect(() => {
    if (announcement !== undefined) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [attempt?.id, announcement]);
}

interface ReviewDeckProps {
  store: ReviewStore;
  isGraded: boolean;
}

/** Shows one side of the open card, and prepares the side that the next tap will show. */
export function ReviewDeck({ store, isGraded }: ReviewDeckProps): ReactElement {
  const { attempt, nextAttempt, retryFailedStep } = useStore(store);
  useNextCardPrefetch(store, attempt);
  useSideAnnouncement(attempt);

  if (attempt === null) {
    return retryFailedStep ? (
      <ScreenScroll>
        <ErrorView onRetry={retryFailedStep} />
      </ScreenScroll>
    ) : (
      <LoadingPlaceholder>
        <ScreenScroll>
          <PlaceholderCard bodyHeight={440} />
        </ScreenScroll>
      </LoadingPlaceholder>
    );
  }

  const { isRevealed } = attempt;
  const answerEntrance = attempt.isRestored ? 'fromLeft' : 'fade';
  const question = isRevealed ? nextAttempt : attempt;
  return (
    <EntranceView entrance={isRevealed ? answerEntrance : 'fromRight'} style={layout.fill}>
      <SideLayer isVisible={!isRevealed}>
        {question && (
          <QuestionSide
            key={question.id}
            store={store}
            card={question.card}
            cardState={question.cardState}
            hintsUsed={question.hintsUsed}
            typedText={question.typedText}
            onRetry={isRevealed ? null : retryFailedStep}
          />
        )}
      </SideLayer>
      <SideLayer isVisible={isRevealed}>
        <AnswerSide
          key={attempt.id}
          store={store}
          card={attempt.card}
          cardState={attempt.cardState}
          note={attempt.note}
          hintsUsed={attempt.hintsUsed}
          response={attempt.response}
          isGraded={isGraded}
          onRetry={isRevealed ? retryFailedStep : null}
        />
      </SideLayer>
    </EntranceView>
  );
}
