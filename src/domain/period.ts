import { range, sumBy } from 'es-toolkit/math';
import { calculateAccuracy, type AnswerTotals } from './answerTotals';
import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from './calendar';
import { DAYS_PER_WEEK, HOURS_PER_DAY } from './timeOfDay';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are inclusive. */
export interface Period {
  unit: PeriodUnit;
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The answers of one hour, or of a whole date when `hour` is null. */
export interface BucketTotals extends AnswerTotals {
  date: LocalDate;
  hour: number | null;
}

interface TotalsChange {
  reviewCount: number;
  accuracyPoints: number;
}

/** Returns the period that lies `offset` periods after the one that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate, offset: number): Period {
  switch (unit) {
    case 'day':
      return { unit, startDate: addDays(date, offset), endDate: addDays(date, offset) };
    case 'week': {
      const startDate = addDays(getWeekStart(date), offset * DAYS_PER_WEEK);
      return { unit, startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
    }
    case 'month': {
      const endDate = addDays(getMonthStart(date, offset + 1), -1);
      return { unit, startDate: getMonthStart(date, offset), endDate };
    }
  }
}

/** Returns the preceding period, cut to the same number of days while `period` is unfinished. */
export function getBaselinePeriod(period: Period, today: LocalDate): Period {
  const previousPeriod = getPeriod(period.unit, period.startDate, -1);
  const endDate = addDays(previousPeriod.startDate, countDaysBetween(period.startDate, today));
  return today < period.endDate && endDate < previousPeriod.endDate
    ? { ...previousPeriod, endDate }
    : previousPeriod;
}

export function sumTotals(buckets: AnswerTotals[]): AnswerTotals {
  return {
    reviewCount: sumBy(buckets, bucket => bucket.reviewCount),
    answerCount: sumBy(buckets, bucket => bucket.answerCount),
    correctCount: sumBy(buckets, bucket => bucket.correctCount),
    msTaken: sumBy(buckets, bucket => bucket.msTaken),
  };
}

/** Returns null unless both have answers. The points are the difference of the rounded percentages. */
export function compareTotals(totals: AnswerTotals, baseline: AnswerTotals): TotalsChange | null {
  const accuracy = calculateAccuracy(totals);
  const baselineAccuracy = calculateAccuracy(baseline);
  if (accuracy === null || baselineAccuracy === null) {
    return null;
  }
  return {
    reviewCount: totals.reviewCount - baseline.reviewCount,
    accuracyPoints: Math.round(accuracy * 100) - Math.round(baselineAccuracy * 100),
  };
}

/** Lists every hour of a day, or every date of a longer period, with zeros where none is stored. */
export function fillBuckets(period: Period, storedBuckets: BucketTotals[]): BucketTotals[] {
  const keys =
    period.unit === 'day'
      ? range(HOURS_PER_DAY).map(hour => ({ date: period.startDate, hour }))
      : listDates(period.startDate, period.endDate).map(date => ({ date, hour: null }));
  return keys.map(({ date, hour }) => ({
    date,
    hour,
    ...sumTotals(storedBuckets.filter(bucket => bucket.date === date && bucket.hour === hour)),
  }));
}
