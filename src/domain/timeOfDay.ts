import { orderBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { calculateAccuracy, type AnswerTotals } from './answerTotals';

export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
const MIN_GOLDEN_HOUR_ANSWER_COUNT = 15;

const GOLDEN_HOUR_COUNT = 2;

/** `endHour` is exclusive. The night continues past midnight. */
const DAY_PARTS = [
  { name: 'morning', startHour: 5, endHour: 11 },
  { name: 'midday', startHour: 11, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 22 },
  { name: 'night', startHour: 22, endHour: 5 },
] as const;

type DayPart = (typeof DAY_PARTS)[number];

type AnswerCounts = Pick<AnswerTotals, 'answerCount' | 'correctCount'>;

export interface WeekdayHourCounts extends AnswerCounts {
  /** 0 for Monday through 6 for Sunday. */
  weekdayIndex: number;
  hour: number;
}

export interface GoldenHour {
  hour: number;
  /** From 0 to 1. */
  accuracy: number;
  answerCount: number;
}

export interface HeatmapRow {
  dayPart: DayPart;
  /** Monday through Sunday; null where there is no answer. */
  accuracies: (number | null)[];
}

function sumAnswerCounts(counts: AnswerCounts[]): AnswerCounts {
  return {
    answerCount: sumBy(counts, count => count.answerCount),
    correctCount: sumBy(counts, count => count.correctCount),
  };
}

/** Returns the two most accurate hours. Ties go to more answers, then to the earlier hour. */
export function selectGoldenHours(counts: WeekdayHourCounts[]): GoldenHour[] {
  const candidates = range(HOURS_PER_DAY)
    .map(hour => ({ hour, ...sumAnswerCounts(counts.filter(count => count.hour === hour)) }))
    .filter(({ answerCount }) => answerCount >= MIN_GOLDEN_HOUR_ANSWER_COUNT)
    .map(({ hour, answerCount, correctCount }) => ({
      hour,
      accuracy: correctCount / answerCount,
      answerCount,
    }));
  return orderBy(candidates, ['accuracy', 'answerCount', 'hour'], ['desc', 'desc', 'asc']).slice(
    0,
    GOLDEN_HOUR_COUNT,
  );
}

function includesHour({ startHour, endHour }: DayPart, hour: number): boolean {
  return startHour < endHour
    ? hour >= startHour && hour < endHour
    : hour >= startHour || hour < endHour;
}

export function buildAccuracyHeatmap(counts: WeekdayHourCounts[]): HeatmapRow[] {
  return DAY_PARTS.map(dayPart => {
    const dayPartCounts = counts.filter(count => includesHour(dayPart, count.hour));
    const accuracies = range(DAYS_PER_WEEK).map(weekdayIndex =>
      calculateAccuracy(
        sumAnswerCounts(dayPartCounts.filter(count => count.weekdayIndex === weekdayIndex)),
      ),
    );
    return { dayPart, accuracies };
  });
}
