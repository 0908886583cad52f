import { addDays, type LocalDate } from '../../domain/calendar';
import { getPeriod, sumTotals } from '../../domain/period';
import type { WeeklyReport } from '../../services/report/weeklyReport';

const REVIEW_COUNTS = [42, 38, 51, 46, 29, 58, 48];
const ACCURACY = 0.78;
const MS_PER_REVIEW = 20_000;

/** The figures of the locked preview, which labels them as an example. */
export function createExampleReport(today: LocalDate): WeeklyReport {
  const period = getPeriod('week', today, -1);
  const buckets = REVIEW_COUNTS.map((reviewCount, dayIndex) => ({
    date: addDays(period.startDate, dayIndex),
    hour: null,
    reviewCount,
    answerCount: reviewCount,
    correctCount: Math.round(reviewCount * ACCURACY),
    msTaken: reviewCount * MS_PER_REVIEW,
  }));
  return {
    period,
    buckets,
    totals: sumTotals(buckets),
    firstAnswerDate: period.startDate,
    weekOffset: -1,
    nickname: null,
    subjects: [
      { subjectId: 'psychology', accuracy: 0.89, answerCount: 92 },
      { subjectId: 'curriculum', accuracy: 0.85, answerCount: 86 },
      { subjectId: 'evaluation', accuracy: 0.72, answerCount: 72 },
      { subjectId: 'research', accuracy: 0.61, answerCount: 62 },
    ],
    missedCards: [],
  };
}
