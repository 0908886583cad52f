import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { countTargetCards, sumPlanCounts } from '../../domain/planProgress';
import { countQueuedCards, estimateReviewMinutes } from '../../domain/queue';
import { useTranslation } from '../../hooks/useTranslation';
import type { HomeSummary } from '../../services/homeSummary';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroCount } from '../HeroCount';
import { SurfaceCard } from '../SurfaceCard';
import { HeroHeadline } from './HeroHeadline';
import { QuotaLine } from './QuotaLine';

interface QueueHeroProps {
  summary: HomeSummary;
  onStartReview: () => void;
}

export const QueueHero = memo(function QueueHeroView({
  summary,
  onStartReview,
}: QueueHeroProps): ReactElement {
  const { t } = useTranslation();
  const { dueCount, newCount, catchUpDayCount } = summary.queueSize;
  const count = countQueuedCards(summary.queueSize);
  const isMixed = dueCount > 0 && newCount > 0;
  const beyondQuotaCount =
    summary.quota.tier === 'free' && catchUpDayCount === null
      ? summary.cardCounts.dueCount - dueCount
      : 0;
  const planCounts = summary.planTargets && sumPlanCounts(summary.planTargets);
  const notes = [
    planCounts &&
      t('home.queue.planProgress', {
        doneCount: planCounts.doneCount,
        targetCount: countTargetCards(planCounts),
      }),
    beyondQuotaCount > 0 && t('home.queue.beyondQuota', { count: beyondQuotaCount }),
    catchUpDayCount !== null && t('home.queue.catchUp', { count: catchUpDayCount }),
  ].filter(Boolean);

  return (
    <SurfaceCard variant="hero">
      <HeroHeadline artwork="deck">
        <HeroCount
          count={count}
          unit={
            isMixed
              ? t('home.queue.mixedUnit')
              : t(dueCount > 0 ? 'home.queue.dueUnit' : 'home.queue.newUnit', { count })
          }
        />
      </HeroHeadline>
      {notes.length > 0 && (
        <AppText variant="footnote" color="textOnInverse">
          {notes.join('\n')}
        </AppText>
      )}
      <View style={layout.spreadRow}>
        <QuotaLine quota={summary.quota} />
        {summary.quota.tier !== 'free' && (
          <AppText variant="footnote" color="textOnInverseMuted">
            {t('home.queue.estimate', { count: estimateReviewMinutes(count) })}
          </AppText>
        )}
      </View>
      <Button
        variant="accent"
        icon={Play}
        isIconFilled
        label={t('home.queue.start')}
        onPress={onStartReview}
      />
    </SurfaceCard>
  );
});
