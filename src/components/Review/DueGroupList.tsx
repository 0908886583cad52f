import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { countDaysBetween } from '../../domain/calendar';
import type { DueGroup } from '../../domain/reviewSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/learnerStore';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow, type ListRowProps } from '../ListRow';

export function DueGroupList({ dueGroups }: { dueGroups: DueGroup[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();

  function describeGroup({ firstDate, lastDate }: DueGroup): ListRowProps {
    const first = countDaysBetween(today, firstDate);
    const last = countDaysBetween(today, lastDate);
    const subtitle = formatDate(lastDate, 'weekdayMonthDay');
    if (last <= 1) {
      return {
        icon: RotateCcw,
        title: t(last === 1 ? 'common.tomorrow' : 'common.today'),
        subtitle,
      };
    }
    if (first === last) {
      return { icon: Calendar, title: t('review.summary.inDays', { count: last }), subtitle };
    }
    return {
      icon: CalendarRange,
      title: t('review.summary.inDayRange', { first, last }),
      subtitle: formatDateRange(firstDate, lastDate),
    };
  }

  return (
    <ListCard>
      {dueGroups.map(group => (
        <ListRow
          key={group.firstDate}
          {...describeGroup(group)}
          tone="neutral"
          trailing={
            <AppText variant="label">{t('common.cardCount', { count: group.cardCount })}</AppText>
          }
        />
      ))}
    </ListCard>
  );
}
