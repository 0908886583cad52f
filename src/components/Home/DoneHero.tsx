import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { calculateAccuracy } from '../../domain/answerTotals';
import { EXTRA_CARD_COUNT } from '../../domain/queue';
import { useFormatters } from '../../hooks/useFormatters';
import { useStartReview, type ReviewRequest } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { MISSING_VALUE } from '../../i18n/statisticsDescriptions';
import { listFinalReviewCardIds } from '../../services/finalReview';
import type { HomeSummary } from '../../services/homeSummary';
import { listExtraCardIds } from '../../services/reviewQueue';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { MetricRow } from '../MetricRow';
import { SurfaceCard } from '../SurfaceCard';
import { HeroHeadline } from './HeroHeadline';
import { QuotaLine } from './QuotaLine';

interface NextStep {
  title: string;
  /** Null when no card is left to offer. */
  actionLabel: string | null;
  listCardIds: ReviewRequest['listCardIds'];
}

function describeNextStep(t: TFunction, { cardCounts, finalReview, quota }: HomeSummary): NextStep {
  if (quota.remainingCardCount === 0) {
    return {
      title: t('home.done.quotaTitle'),
      actionLabel: t('home.done.keepGoing'),
      listCardIds: listExtraCardIds,
    };
  }
  if (finalReview !== null && finalReview.todayCount > 0) {
    return {
      title: t('home.done.finalReviewTitle'),
      actionLabel: t('home.done.startFinalReview'),
      listCardIds: listFinalReviewCardIds,
    };
  }
  const hasBacklog = cardCounts.dueCount > 0;
  const availableCount = hasBacklog ? cardCounts.dueCount : cardCounts.unseenCount;
  const count = Math.min(EXTRA_CARD_COUNT, availableCount, quota.remainingCardCount);
  const label = t(hasBacklog ? 'home.done.reviewMore' : 'home.done.learnMore', { count });
  return {
    title: t('home.done.title'),
    actionLabel: count > 0 ? label : null,
    listCardIds: listExtraCardIds,
  };
}

export const DoneHero = memo(function DoneHeroView({
  summary,
}: {
  summary: HomeSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const startReview = useStartReview();
  const { cardCounts, todayTotals, quota } = summary;
  const { title, actionLabel, listCardIds } = describeNextStep(t, summary);
  const accuracy = calculateAccuracy(todayTotals);
  const hasBacklog = cardCounts.dueCount > 0;
  return (
    <SurfaceCard variant="hero">
      <HeroHeadline artwork="done">
        <AppText role="heading" variant="titleLarge" color="textOnInverse">
          {title}
        </AppText>
      </HeroHeadline>
      <QuotaLine quota={quota} />
      <Divider isOnInverse />
      <MetricRow
        isOnInverse
        metrics={[
          { value: formatNumber(todayTotals.reviewCount), label: t('home.done.reviewed') },
          {
            value: accuracy === null ? MISSING_VALUE : formatPercent(accuracy),
            label: t('home.done.correct'),
          },
          {
            value: formatNumber(hasBacklog ? cardCounts.dueCount : cardCounts.dueTomorrowCount),
            label: t(hasBacklog ? 'home.done.stillDue' : 'home.done.tomorrow'),
          },
        ]}
      />
      {actionLabel !== null && (
        <Button
          isSmall
          variant="outlineInverse"
          label={actionLabel}
          onPress={() => startReview({ mode: 'review', listCardIds })}
        />
      )}
    </SurfaceCard>
  );
});
