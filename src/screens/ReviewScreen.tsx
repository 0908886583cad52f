import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorView } from '../components/ErrorView';
import { LoadingPlaceholder, PlaceholderCard } from '../components/LoadingPlaceholder';
import { Flashcard } from '../components/Review/Flashcard';
import { ReviewFooter } from '../components/Review/ReviewFooter';
import { ReviewSummaryView } from '../components/Review/ReviewSummaryView';
import { SessionBar } from '../components/Review/SessionBar';
import { ScreenContainer, ScreenScroll } from '../components/Screen';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useServices';
import { trackEvent } from '../services/analytics';
import { useLearnerStore } from '../store/learnerStore';
import { createReviewStore, type ReviewOptions } from '../store/reviewStore';

export function ReviewScreen({ route }: StaticScreenProps<ReviewOptions>): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const language = useLanguage();
  const languageRef = useRef(language);
  const isFocused = useIsFocused();
  const [store] = useState(() =>
    createReviewStore(services, route.params, () => languageRef.current),
  );
  const review = useStore(store);
  const isQuotaReached = useLearnerStore(state => state.quota.remainingCardCount === 0);
  const { attempt, isFinished } = review;
  const cardCount = route.params.cardIds.length;
  const isGraded = route.params.mode !== 'ungraded';
  const hasGrades = review.gradedAttempts.length > 0;

  function exitReview(): void {
    if (hasGrades) {
      trackEvent(services, 'review_completed');
    }
    if (isGraded && isQuotaReached) {
      navigation.dispatch(StackActions.replace('Paywall', { reason: 'cardQuota' }));
    } else {
      navigation.goBack();
    }
  }

  // A screen opened from the review may have edited or deleted the current card.
  useEffect(() => {
    languageRef.current = language;
    if (isFocused) {
      store.getState().refreshCard();
    }
  }, [store, isFocused, language]);

  const exitWithoutSummary = useEffectEvent(exitReview);
  useEffect(() => {
    if (isFinished && !hasGrades) {
      exitWithoutSummary();
    }
  }, [isFinished, hasGrades]);

  useHardwareBack(isFinished ? exitReview : review.finishReview);

  if (isFinished && hasGrades) {
    return <ReviewSummaryView review={review} onDone={exitReview} />;
  }
  return (
    <ScreenContainer
      header={
        <SessionBar
          cardIndex={attempt?.cardIndex ?? 0}
          cardCount={cardCount}
          canUndo={hasGrades}
          onUndo={review.undoGrade}
          onClose={review.finishReview}
        />
      }
      footer={attempt && <ReviewFooter review={review} attempt={attempt} isGraded={isGraded} />}
    >
      {attempt ? (
        <Flashcard review={review} attempt={attempt} />
      ) : (
        <ScreenScroll>
          {review.retryFailedStep ? (
            <ErrorView onRetry={review.retryFailedStep} />
          ) : (
            <LoadingPlaceholder>
              <PlaceholderCard bodyHeight={440} />
            </LoadingPlaceholder>
          )}
        </ScreenScroll>
      )}
    </ScreenContainer>
  );
}
