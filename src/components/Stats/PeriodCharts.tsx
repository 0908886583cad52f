import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateAccuracy } from '../../domain/answerTotals';
import { compareTotals, type Period } from '../../domain/period';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { Statistics } from '../../services/statistics';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BarChart } from '../Charts/BarChart';
import { LineChart } from '../Charts/LineChart';
import { createBucketColumn } from './bucketColumns';
import { StatsCard } from './StatsCard';

interface ChangeTextProps {
  change: number;
  formatMagnitude: (magnitude: number) => string;
  baselinePeriod: Period;
}

function ChangeText({ change, formatMagnitude, baselinePeriod }: ChangeTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { startDate, endDate } = baselinePeriod;
  const dates =
    startDate === endDate ? formatDate(startDate, 'monthDay') : formatDateRange(startDate, endDate);
  if (change === 0) {
    return <>{t('stats.unchanged', { dates })}</>;
  }
  return (
    <>
      <AppText variant="footnote" weight="bold" color={change > 0 ? 'success' : 'warning'}>
        {`${change > 0 ? '+' : '−'}${formatMagnitude(Math.abs(change))} `}
      </AppText>
      {t('stats.comparedWith', { dates })}
    </>
  );
}

export const PeriodCharts = memo(function PeriodChartsView({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { period, buckets, totals, baselinePeriod, baselineTotals } = statistics;
  const change = compareTotals(totals, baselineTotals);
  const chartKey = `${period.unit} ${period.startDate}`;
  const reviewColumns = buckets.map(bucket =>
    createBucketColumn(formatters, period.unit, bucket, {
      value: bucket.reviewCount > 0 ? bucket.reviewCount : null,
      formatValue: () => t('stats.reviewCount', { count: bucket.reviewCount }),
    }),
  );
  const accuracyColumns = buckets.map(bucket => {
    const value = calculateAccuracy(bucket);
    const formatValue = (): string =>
      value === null ? t('stats.noAnswers') : formatters.formatPercent(value);
    return createBucketColumn(formatters, period.unit, bucket, { value, formatValue });
  });
  return (
    <>
      <StatsCard
        title={t('stats.reviews.title')}
        detail={
          change && (
            <ChangeText
              change={change.reviewCount}
              formatMagnitude={formatters.formatNumber}
              baselinePeriod={baselinePeriod}
            />
          )
        }
        isEmpty={totals.reviewCount === 0}
        emptyMessage={t('stats.reviews.empty')}
      >
        <View style={styles.chart}>
          <BarChart key={chartKey} label={t('stats.reviews.title')} columns={reviewColumns} />
        </View>
      </StatsCard>
      <StatsCard
        title={t('stats.accuracy.title')}
        detail={
          change && (
            <ChangeText
              change={change.accuracyPoints}
              formatMagnitude={count => t('stats.accuracy.points', { count })}
              baselinePeriod={baselinePeriod}
            />
          )
        }
        isEmpty={totals.answerCount === 0}
        emptyMessage={t('stats.accuracy.empty')}
      >
        <View style={styles.chart}>
          <LineChart key={chartKey} label={t('stats.accuracy.title')} columns={accuracyColumns} />
        </View>
      </StatsCard>
    </>
  );
});

// The chart's own space for its tooltip already separates it from the title.
const styles = StyleSheet.create({ chart: { marginTop: -SPACING.stackGap } });
