import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { countDaysBetween, getUsualExamDate, type LocalDate } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/learnerStore';
import { CalendarPicker } from '../CalendarPicker';
import { ExamCountdownBadge } from '../ExamCountdownBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

interface ExamDatePickerProps {
  examDate: LocalDate | null;
  onChange: (examDate: LocalDate) => void;
}

export function ExamDatePicker({ examDate, onChange }: ExamDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const usualDate = getUsualExamDate(today);
  const upcomingDate = examDate !== null && examDate >= today ? examDate : null;
  const dayCount = countDaysBetween(today, upcomingDate ?? usualDate);
  return (
    <>
      <CalendarPicker
        selectedDate={upcomingDate}
        initialDate={upcomingDate ?? usualDate}
        minDate={today}
        onSelect={onChange}
      />
      <ListCard>
        {upcomingDate === null ? (
          <ListRow
            icon={CalendarDays}
            tone="accentSubtle"
            title={t('onboarding.examDate.useUsualDate', {
              date: formatDate(usualDate, 'monthDay'),
            })}
            subtitle={t('onboarding.examDate.usualDateDescription')}
            onPress={() => onChange(usualDate)}
          />
        ) : (
          <ListRow
            icon={CalendarCheck}
            tone="accentSubtle"
            title={formatDate(upcomingDate, 'weekdayMonthDay')}
            subtitle={t('onboarding.examDate.daysFromToday', { count: dayCount })}
            trailing={<ExamCountdownBadge dayCount={dayCount} />}
          />
        )}
      </ListCard>
    </>
  );
}
