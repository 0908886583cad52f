import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../domain/calendar';
import type { Period } from '../../domain/period';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { isSameYear, type Formatters } from '../../i18n/formatters';
import { describeTotals } from '../../i18n/statisticsDescriptions';
import { useToday } from '../../store/learnerStore';
import { RADII } from '../../theme/tokens';
import { MetricRow } from '../MetricRow';
import { SurfaceCard } from '../SurfaceCard';
import { PeriodPicker, type PeriodSelectionProps } from './PeriodPicker';

function formatPeriod(
  { formatDate, formatDateRange, formatDateRangeWithYear }: Formatters,
  { unit, startDate, endDate }: Period,
  today: LocalDate,
): string {
  const isThisYear = isSameYear(endDate, today);
  switch (unit) {
    case 'day':
      return formatDate(startDate, isThisYear ? 'weekdayMonthDay' : 'yearMonthDay');
    case 'week':
      return (isThisYear ? formatDateRange : formatDateRangeWithYear)(startDate, endDate);
    case 'month':
      return formatDate(startDate, 'yearMonth');
  }
}

export const PeriodSummaryCard = memo(function PeriodSummaryCardView(
  selection: PeriodSelectionProps,
): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { period, totals } = selection.statistics;
  const { reviews, accuracy, studyTime } = describeTotals(t, formatters, totals);
  return (
    <SurfaceCard variant="hero" style={styles.card}>
      <PeriodPicker isOnInverse title={formatPeriod(formatters, period, today)} {...selection} />
      <MetricRow isOnInverse metrics={[reviews, accuracy, studyTime]} />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 4, paddingBottom: 16, borderRadius: RADII.card },
});
