import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement } from 'react';
import { isWeekend } from '../../domain/calendar';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { listFinalReviewCardIds, type FinalReview } from '../../services/finalReview';
import type { HomeSummary } from '../../services/homeSummary';
import { useToday } from '../../store/learnerStore';
import { Badge } from '../Badge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { StatusIcon } from '../StatusIcon';

function FinalReviewNotice({
  todayCount,
  remainingCount,
  freeCapacity,
}: FinalReview): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const isDone = todayCount === 0;
  const progress = t(isDone ? 'home.finalReview.doneToday' : 'home.finalReview.share', {
    todayCount,
    remainingCount,
  });
  const capacityNote =
    freeCapacity === null ? '' : `\n${t('home.finalReview.freeCapacity', { count: freeCapacity })}`;
  return (
    <ListRow
      icon={Flag}
      tone="accent"
      title={t('home.finalReview.title')}
      subtitle={progress + capacityNote}
      trailing={isDone ? <StatusIcon icon={Check} tone="success" /> : undefined}
      onPress={
        isDone
          ? undefined
          : () => startReview({ mode: 'review', listCardIds: listFinalReviewCardIds })
      }
    />
  );
}

function WeekendNotice({ weakCount }: { weakCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Target}
      tone="danger"
      title={t('home.weekend.title')}
      subtitle={t('home.weekend.description', { count: weakCount })}
      trailing={
        weakCount > 0 ? (
          <Badge isLarge tone="neutral" label={t('home.weekend.action')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('WeakCards')}
    />
  );
}

function NextExamNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CalendarPlus}
      tone="accentSubtle"
      title={t('home.examPassed.title')}
      subtitle={t('home.examPassed.description')}
      onPress={() => navigation.navigate('ExamDate')}
    />
  );
}

/** The rows that Home shows only on certain dates. */
export const HomeNotices = memo(function HomeNoticesView({
  summary,
}: {
  summary: HomeSummary;
}): ReactElement | null {
  const today = useToday();
  const { cardCounts, finalReview, profile } = summary;
  const hasExamPassed = profile.examDate !== null && profile.examDate < today;
  if (!finalReview && !hasExamPassed && !isWeekend(today)) {
    return null;
  }
  return (
    <ListCard>
      {finalReview && <FinalReviewNotice {...finalReview} />}
      {hasExamPassed && <NextExamNotice />}
      {isWeekend(today) && <WeekendNotice weakCount={cardCounts.weakCount} />}
    </ListCard>
  );
});
