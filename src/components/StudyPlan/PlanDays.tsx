import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../domain/calendar';
import type { SubjectId } from '../../domain/catalog';
import { countTargetCards, listEstimatedTargets, sumPlanCounts } from '../../domain/planProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { ActivePlan } from '../../services/studyPlan';
import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';
import { DayPicker } from './DayPicker';
import { TargetList } from './TargetList';

interface PlanDaysProps {
  plan: ActivePlan;
  onStart: (subjectId: SubjectId) => void;
}

export function PlanDays({ plan, onStart }: PlanDaysProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { days, startDate, finalReviewStartDate } = plan;
  const today = days[0].date;
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  const isToday = day.date === today;
  const targets = isToday ? plan.todayTargets : listEstimatedTargets(day);
  const counts = sumPlanCounts(targets);
  const targetCount = countTargetCards(counts);
  const notes = [
    !isToday && t('studyPlan.notes.estimate'),
    day.isFinalReview
      ? t('studyPlan.notes.finalReview')
      : finalReviewStartDate < plan.examDate &&
        t('studyPlan.notes.finalReviewStart', {
          date: formatShortDate(finalReviewStartDate, today),
        }),
    startDate === today
      ? t(`studyPlan.notes.${plan.trigger}`)
      : t('studyPlan.notes.calculatedOn', { date: formatShortDate(startDate, today) }),
  ];
  return (
    <>
      {days.length > 1 && (
        <DayPicker
          dates={days.map(({ date }) => date)}
          selectedDate={day.date}
          onSelect={setSelectedDate}
        />
      )}
      <SectionHeader
        title={t('studyPlan.dayTotal', {
          day: isToday ? t('common.today') : formatDate(day.date, 'monthDay'),
          cards: t('common.cardCount', { count: targetCount }),
        })}
        detail={
          counts.doneCount > 0
            ? t('studyPlan.progress', { doneCount: counts.doneCount, targetCount })
            : t('home.queue.breakdown', { ...counts })
        }
      />
      <TargetList targets={targets} onStart={isToday ? onStart : undefined} />
      <AppText variant="footnote" color="textMuted" align="center">
        {notes.filter(Boolean).join('\n')}
      </AppText>
    </>
  );
}
