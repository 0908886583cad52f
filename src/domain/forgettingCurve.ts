import { range } from 'es-toolkit/math';
import { countDaysBetween, type LocalDate } from './calendar';
import { calculateRetention } from './retention';
import { sortEffectiveLogs, type ReviewLog } from './reviewLog';
import { getNextSchedule, isDue, NEW_SCHEDULE, type Grade, type GradedSchedule } from './scheduler';

const MAX_PLOTTED_REVIEW_COUNT = 10;
const STEPS_PER_SEGMENT = 48;

export interface HistoryEntry {
  log: ReviewLog;
  /** The schedule after a self-grade; null for a challenge answer. */
  schedule: GradedSchedule | null;
}

export interface CurvePoint {
  /** Days after today; negative in the past. */
  dayOffset: number;
  retention: number;
}

interface PlottedReview {
  dayOffset: number;
  grade: Grade;
  schedule: GradedSchedule;
}

export interface ForgettingCurve {
  /** The last self-grade of each of the latest review dates, oldest first. */
  reviews: PlottedReview[];
  pastPoints: CurvePoint[];
  forecastPoints: CurvePoint[];
  todayPoint: CurvePoint;
  duePoint: CurvePoint;
}

/** Replays one card's logs, oldest first. */
export function buildCardHistory(logs: ReviewLog[]): HistoryEntry[] {
  let previousSchedule = NEW_SCHEDULE;
  return sortEffectiveLogs(logs).map(log => {
    if (log.mode === 'challenge') {
      return { log, schedule: null };
    }
    const schedule = getNextSchedule(previousSchedule, log.grade, log.localDate);
    previousSchedule = schedule;
    return { log, schedule };
  });
}

/** A grade given under a future clock is plotted no later than today or the grade after it. */
function listPlottedReviews(history: HistoryEntry[], today: LocalDate): PlottedReview[] {
  const reviews: PlottedReview[] = [];
  for (const { log, schedule } of [...history].reverse()) {
    const dayOffset = Math.min(0, countDaysBetween(today, log.localDate));
    if (schedule !== null && dayOffset < (reviews.at(0)?.dayOffset ?? Infinity)) {
      reviews.unshift({ dayOffset, grade: log.grade, schedule });
    }
  }
  return reviews.slice(-MAX_PLOTTED_REVIEW_COUNT);
}

function getCurvePoint(review: PlottedReview, dayOffset: number): CurvePoint {
  const retention = calculateRetention(dayOffset - review.dayOffset, review.schedule.intervalDays);
  return { dayOffset, retention };
}

function sampleSegment(
  review: PlottedReview,
  startOffset: number,
  endOffset: number,
): CurvePoint[] {
  return range(STEPS_PER_SEGMENT + 1).map(step =>
    getCurvePoint(review, startOffset + ((endOffset - startOffset) * step) / STEPS_PER_SEGMENT),
  );
}

/** Returns null until the card has a self-grade. */
export function buildForgettingCurve(
  history: HistoryEntry[],
  today: LocalDate,
): ForgettingCurve | null {
  const reviews = listPlottedReviews(history, today);
  const lastReview = reviews.at(-1);
  if (lastReview === undefined) {
    return null;
  }
  const scheduledOffset = countDaysBetween(today, lastReview.schedule.dueAt);
  const dueOffset = isDue(lastReview.schedule, today)
    ? Math.min(0, scheduledOffset)
    : scheduledOffset;
  return {
    reviews,
    pastPoints: reviews.flatMap((review, index) =>
      sampleSegment(review, review.dayOffset, reviews.at(index + 1)?.dayOffset ?? 0),
    ),
    forecastPoints: sampleSegment(lastReview, 0, Math.max(1, dueOffset)),
    todayPoint: getCurvePoint(lastReview, 0),
    duePoint: getCurvePoint(lastReview, dueOffset),
  };
}
