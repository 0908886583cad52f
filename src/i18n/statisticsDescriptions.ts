import { round } from 'es-toolkit/math';
import type { TFunction } from 'i18next';
import { calculateAccuracy, type AnswerTotals } from '../domain/answerTotals';
import { MS_PER_MINUTE } from '../domain/calendar';
import type { Formatters } from './formatters';

export const MISSING_VALUE = '–';

const MINUTES_PER_HOUR = 60;
// Two-digit hours with minutes do not fit a third of a phone's width.
const MAX_HOURS_WITH_MINUTES = 9;

export interface Metric {
  value: string;
  label: string;
}

/** For example, "25s", "8m", "1h 44m" or "12h". Korean units are wider, so it uses "1.7시간". */
export function describeDuration(t: TFunction, durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) {
    return t('stats.duration.seconds', { seconds: Math.floor(durationMs / 1000) });
  }
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('stats.duration.minutes', { minutes });
  }
  const decimalHours = round(totalMinutes / MINUTES_PER_HOUR, 1);
  return minutes === 0 || hours > MAX_HOURS_WITH_MINUTES
    ? t('stats.duration.hours', { hours: Math.round(totalMinutes / MINUTES_PER_HOUR) })
    : t('stats.duration.hoursMinutes', { hours, minutes, decimalHours });
}

export function describeTotals(
  t: TFunction,
  { formatNumber, formatPercent }: Formatters,
  totals: AnswerTotals,
): Record<'reviews' | 'accuracy' | 'studyTime', Metric> {
  const accuracy = calculateAccuracy(totals);
  return {
    reviews: {
      value: formatNumber(totals.reviewCount),
      label: t('stats.metrics.reviews', { count: totals.reviewCount }),
    },
    accuracy: {
      value: accuracy === null ? MISSING_VALUE : formatPercent(accuracy),
      label: t('stats.metrics.accuracy'),
    },
    studyTime: { value: describeDuration(t, totals.msTaken), label: t('stats.metrics.studyTime') },
  };
}
