import type { BucketTotals, PeriodUnit } from '../../domain/period';
import type { Formatters } from '../../i18n/formatters';
import type { ChartColumn } from '../Charts/ColumnChart';

const HOURS_PER_AXIS_LABEL = 6;
const DAYS_PER_AXIS_LABEL = 7;

function getBucketLabels(
  { formatDate, formatHour, formatHourRange }: Formatters,
  unit: PeriodUnit,
  { date, hour }: BucketTotals,
): { name: string; axisLabel: string | null } {
  if (hour !== null) {
    const axisLabel = hour % HOURS_PER_AXIS_LABEL === 0 ? formatHour(hour) : null;
    return { name: formatHourRange(hour), axisLabel };
  }
  if (unit === 'week') {
    return { name: formatDate(date, 'weekdayMonthDay'), axisLabel: formatDate(date, 'weekday') };
  }
  const dayOfMonth = Number(date.slice(8));
  const axisLabel = dayOfMonth % DAYS_PER_AXIS_LABEL === 1 ? formatDate(date, 'day') : null;
  return { name: formatDate(date, 'monthDay'), axisLabel };
}

export function createBucketColumn(
  formatters: Formatters,
  unit: PeriodUnit,
  bucket: BucketTotals,
  { value, valueLabel }: { value: number | null; valueLabel: string },
): ChartColumn {
  const { name, axisLabel } = getBucketLabels(formatters, unit, bucket);
  return {
    value,
    axisLabel,
    // Only a week's axis names every column.
    tooltip: unit === 'week' ? valueLabel : `${name} · ${valueLabel}`,
    description: `${name}: ${valueLabel}`,
  };
}
