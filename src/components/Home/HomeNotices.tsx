import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWeekend } from '../../domain/calendar';
import { useStartReview } from '../../hooks/useStartReview';
import type { FinalReview } from '../../services/finalReview';
import type { HomeSummary } from '../../services/homeSummary';
import { useProfile, useToday } from '../../store/learnerStore';
import { Badge } from '../Badge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { StatusIcon } from '../StatusIcon';

function FinalReviewNotice({
  todayCardIds,
  remainingCount,
  freeCapacity,
}: FinalReview): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const isDone = todayCardIds.length === 0;
  const progress = t(isDone ? 'home.finalReview.doneToday' : 'home.finalReview.share', {
    todayCount: todayCardIds.length,
    remainingCount,
  });
  const capacityNote =
    freeCapacity === null ? '' : `\n${t('home.finalReview.freeCapacity', { count: freeCapacity })}`;
  return (
    <ListCard>
      <ListRow
        icon={Flag}
        tone="accent"
        title={t('home.finalReview.title')}
        subtitle={progress + capacityNote}
        trailing={isDone ? <StatusIcon icon={Check} tone="success" /> : undefined}
        onPress={
          isDone
            ? undefined
            : () => startReview({ mode: 'review', listCardIds: () => todayCardIds })
        }
      />
    </ListCard>
  );
}

function WeekendNotice({ weakCount }: { weakCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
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
    </ListCard>
  );
}

function NextExamNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={CalendarPlus}
        tone="accentSubtle"
        title={t('home.examPassed.title')}
        subtitle={t('home.examPassed.description')}
        onPress={() => navigation.navigate('ExamDate')}
      />
    </ListCard>
  );
}

/** The cards that Home shows only on certain dates. */
export function HomeNotices({ summary }: { summary: HomeSummary }): ReactElement {
  const today = useToday();
  const { examDate } = useProfile();
  return (
    <>
      {summary.finalReview && <FinalReviewNotice {...summary.finalReview} />}
      {examDate !== null && examDate < today && <NextExamNotice />}
      {isWeekend(today) && <WeekendNotice weakCount={summary.cardCounts.weakCount} />}
    </>
  );
}
