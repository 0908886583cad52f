import type { BucketTotals, PeriodUnit } from '../../domain/period';
import type { Formatters } from '../../i18n/formatters';
import type { ChartColumn } from '../Charts/ColumnChart';

const HOURS_PER_AXIS_LABEL = 6;
const DAYS_PER_AXIS_LABEL = 7;

function formatBucketName(
  { formatDate, formatHourRange }: Formatters,
  unit: PeriodUnit,
  { date, hour }: BucketTotals,
): string {
  return hour === null
    ? formatDate(date, unit === 'week' ? 'weekdayMonthDay' : 'monthDay')
    : formatHourRange(hour);
}

function formatAxisLabel(
  { formatDate, formatHour }: Formatters,
  unit: PeriodUnit,
  { date, hour }: BucketTotals,
): string | null {
  if (hour !== null) {
    return hour % HOURS_PER_AXIS_LABEL === 0 ? formatHour(hour) : null;
  }
  if (unit === 'week') {
    return formatDate(date, 'weekday');
  }
  const dayOfMonth = Number(date.slice(8));
  return dayOfMonth % DAYS_PER_AXIS_LABEL === 1 ? formatDate(date, 'day') : null;
}

export function createBucketColumn(
  formatters: Formatters,
  unit: PeriodUnit,
  bucket: BucketTotals,
  { value, formatValue }: { value: number | null; formatValue: () => string },
): ChartColumn {
  return {
    value,
    axisLabel: formatAxisLabel(formatters, unit, bucket),
    getLabels() {
      const name = formatBucketName(formatters, unit, bucket);
      const valueLabel = formatValue();
      return {
        // Only a week's axis names every column.
        tooltip: unit === 'week' ? valueLabel : `${name} · ${valueLabel}`,
        description: `${name}: ${valueLabel}`,
      };
    },
  };
}
