import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ReviewDeck } from '../components/Review/ReviewDeck';
import { ReviewSummaryView } from '../components/Review/ReviewSummaryView';
import { SessionBar } from '../components/Review/SessionBar';
import { ScreenContainer } from '../components/Screen';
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
  const isFirstCardCurrentRef = useRef(Boolean(route.params.firstCard));
  const isFocused = useIsFocused();
  const [store] = useState(() =>
    createReviewStore(services, route.params, () => languageRef.current),
  );
  const isFinished = useStore(store, state => state.isFinished);
  const hasSummary = useStore(store, state => state.isFinished && state.gradedAttempts.length > 0);
  const isQuotaReached = useLearnerStore(state => state.quota.remainingCardCount === 0);
  const isGraded = route.params.mode !== 'ungraded';

  function exitReview(): void {
    if (hasSummary) {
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
    if (isFocused && !isFirstCardCurrentRef.current) {
      store.getState().refreshCard();
    }
    isFirstCardCurrentRef.current = false;
  }, [store, isFocused, language]);

  const exitWithoutSummary = useEffectEvent(exitReview);
  useEffect(() => {
    if (isFinished && !hasSummary) {
      exitWithoutSummary();
    }
  }, [isFinished, hasSummary]);

  useHardwareBack(isFinished ? exitReview : store.getState().finishReview);

  if (hasSummary) {
    return <ReviewSummaryView store={store} onDone={exitReview} />;
  }
  return (
    <ScreenContainer header={<SessionBar store={store} cardCount={route.params.cardIds.length} />}>
      <ReviewDeck store={store} isGraded={isGraded} />
    </ScreenContainer>
  );
}
