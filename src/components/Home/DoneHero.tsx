import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateAccuracy } from '../../domain/answerTotals';
import { EXTRA_CARD_COUNT } from '../../domain/queue';
import { useFormatters } from '../../hooks/useFormatters';
import type { HomeSummary } from '../../services/homeSummary';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { MetricRow } from '../MetricRow';
import { SurfaceCard } from '../SurfaceCard';
import { HeroHeadline } from './HeroHeadline';
import { QuotaLine } from './QuotaLine';

interface DoneHeroProps {
  summary: HomeSummary;
  onLearnMore: () => void;
}

export function DoneHero({ summary, onLearnMore }: DoneHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { cardCounts, todayTotals, quota } = summary;
  const accuracy = calculateAccuracy(todayTotals);
  const isQuotaReached = quota.remainingCardCount === 0;
  const hasBacklog = cardCounts.dueCount > 0;
  const extraCount = Math.min(
    EXTRA_CARD_COUNT,
    hasBacklog ? cardCounts.dueCount : cardCounts.unseenCount,
    quota.remainingCardCount,
  );
  return (
    <SurfaceCard variant="hero">
      <HeroHeadline artwork="done">
        <AppText role="heading" variant="titleLarge" color="textOnInverse">
          {t(isQuotaReached ? 'home.done.quotaTitle' : 'home.done.title')}
        </AppText>
      </HeroHeadline>
      <QuotaLine quota={quota} />
      <Divider isOnInverse />
      <MetricRow
        isOnInverse
        metrics={[
          { value: formatNumber(todayTotals.reviewCount), label: t('home.done.reviewed') },
          {
            value: accuracy === null ? '–' : formatPercent(accuracy),
            label: t('home.done.correct'),
          },
          {
            value: formatNumber(hasBacklog ? cardCounts.dueCount : cardCounts.dueTomorrowCount),
            label: t(hasBacklog ? 'home.done.stillDue' : 'home.done.tomorrow'),
          },
        ]}
      />
      {(isQuotaReached || extraCount > 0) && (
        <Button
          isSmall
          variant="outlineInverse"
          label={
            isQuotaReached
              ? t('home.done.keepGoing')
              : t(hasBacklog ? 'home.done.reviewMore' : 'home.done.learnMore', {
                  count: extraCount,
                })
          }
          onPress={onLearnMore}
        />
      )}
    </SurfaceCard>
  );
}
