import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { FREE_CHALLENGES_PER_DAY } from '../../domain/quota';
import { useOpenChallenge } from '../../hooks/useOpenChallenge';
import { useTranslation } from '../../hooks/useTranslation';
import { describeReviewEffort } from '../../i18n/descriptions';
import type { HomeSummary } from '../../services/homeSummary';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { StatusIcon } from '../StatusIcon';

function describeChallenge(t: TFunction, { quota, bestChallengeScore }: HomeSummary): string {
  if (quota.tier === 'free') {
    return t('home.routine.challengesLeft', {
      count: quota.remainingChallengeCount,
      total: FREE_CHALLENGES_PER_DAY,
    });
  }
  return bestChallengeScore
    ? t('home.routine.challengeScore', { ...bestChallengeScore })
    : t('home.routine.challengeUnlimited');
}

function describeReview(t: TFunction, { queueSize, todayTotals }: HomeSummary): string {
  const { dueCount, newCount } = queueSize;
  if (newCount > 0) {
    return dueCount > 0
      ? t('home.queue.breakdown', { dueCount, newCount })
      : t('home.queue.newOnly', { count: newCount });
  }
  return dueCount === 0 && todayTotals.reviewCount > 0
    ? describeReviewEffort(t, todayTotals.reviewCount, todayTotals.msTaken)
    : t('home.routine.reviewDue', { count: dueCount });
}

interface RoutineListProps {
  summary: HomeSummary;
  onStartReview: () => void;
}

export const RoutineList = memo(function RoutineListView({
  summary,
  onStartReview,
}: RoutineListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChallenge = useOpenChallenge();
  const { dailyTheory, routine } = summary;
  const completionFlags = Object.values(routine);
  const doneIcon = <StatusIcon icon={Check} tone="success" label={t('home.routine.completed')} />;
  return (
    <>
      <SectionHeader
        title={t('home.routine.title')}
        detail={t('home.routine.progress', {
          doneCount: completionFlags.filter(Boolean).length,
          total: completionFlags.length,
        })}
      />
      <ListCard>
        {dailyTheory && (
          <ListRow
            icon={Sunrise}
            tone="warning"
            title={t('home.routine.theory')}
            subtitle={dailyTheory.title}
            trailing={routine.isTheoryDone ? doneIcon : undefined}
            onPress={() =>
              navigation.navigate('Theory', { theoryId: dailyTheory.id, source: 'daily' })
            }
          />
        )}
        <ListRow
          icon={Timer}
          tone="accentSubtle"
          title={t('home.routine.challenge')}
          subtitle={describeChallenge(t, summary)}
          trailing={routine.isChallengeDone ? doneIcon : undefined}
          onPress={openChallenge}
        />
        <ListRow
          icon={Moon}
          tone="info"
          title={t('home.routine.review')}
          subtitle={describeReview(t, summary)}
          trailing={routine.isReviewDone ? doneIcon : undefined}
          onPress={onStartReview}
        />
      </ListCard>
    </>
  );
});
