import { StackActions, useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FREE_CARDS_PER_DAY } from '../../domain/quota';
import { summarizeReview } from '../../domain/reviewSummary';
import { useHomeSummaryPrefetch } from '../../hooks/queries/useHomeSummary';
import { useStreakDays } from '../../hooks/queries/useStreakDays';
import { useTranslation } from '../../hooks/useTranslation';
import { describeReviewEffort } from '../../i18n/descriptions';
import { useQuota, useToday } from '../../store/learnerStore';
import type { ReviewOptions, ReviewStore } from '../../store/reviewStore';
import { AppText } from '../AppText';
import { Artwork } from '../Artwork';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { InlineBanner } from '../InlineBanner';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { ScreenContainer, ScreenScroll } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { TapGuard } from '../TapGuard';
import { DueGroupList } from './DueGroupList';
import { GradeDistribution } from './GradeDistribution';

interface ReviewSummaryViewProps {
  store: ReviewStore;
  onDone: () => void;
}

export function ReviewSummaryView({ store, onDone }: ReviewSummaryViewProps): ReactElement {
  const review = useStore(store);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remainingCardCount } = useQuota();
  const streakDays = useStreakDays().data;
  useHomeSummaryPrefetch();
  const gradedCount = review.gradedAttempts.length;
  const { gradeCounts, dueGroups, missedCardIds, msTaken } = summarizeReview(
    review.gradedAttempts,
    useToday(),
  );
  const missedCardsReview: ReviewOptions = { mode: 'ungraded', cardIds: missedCardIds };

  const footer = (
    <TapGuard style={styles.group}>
      <Button label={t('common.done')} onPress={onDone} />
      {missedCardIds.length > 0 && (
        <Button
          variant="text"
          label={t('review.summary.seeMissed', { count: missedCardIds.length })}
          onPress={() => navigation.dispatch(StackActions.push('Review', missedCardsReview))}
        />
      )}
    </TapGuard>
  );

  return (
    <ScreenContainer footer={footer}>
      <ScreenScroll>
        <View style={styles.group}>
          <Artwork name="done" width="100%" height={176} />
          <AppText role="heading" variant="titleLarge" align="center">
            {t(review.isClosedEarly ? 'review.summary.partialTitle' : 'review.summary.title')}
          </AppText>
          <AppText color="textMuted" align="center" style={styles.subtitle}>
            {describeReviewEffort(t, gradedCount, msTaken)}
            {streakDays ? ` · ${t('home.streak', { count: streakDays })}` : ''}
          </AppText>
          <View style={styles.undo}>
            <IconButton icon={Undo2} label={t('review.undo')} onPress={review.undoGrade} />
          </View>
        </View>
        {review.retryFailedStep && <SaveFailureBanner onRetry={review.retryFailedStep} />}
        {remainingCardCount === 0 && (
          <InlineBanner
            tone="warning"
            message={t('review.summary.quotaReached', { count: FREE_CARDS_PER_DAY })}
          />
        )}
        <GradeDistribution gradeCounts={gradeCounts} />
        <SectionHeader title={t('review.summary.comingBack')} />
        <DueGroupList dueGroups={dueGroups} />
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  subtitle: { marginBottom: 8 },
  undo: { position: 'absolute', top: 0, right: 0 },
});
