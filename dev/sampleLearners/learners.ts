import type { HistoryOptions } from './generateHistory';

export interface SampleLearner extends HistoryOptions {
  daysToExam: number;
}

export const SAMPLE_LEARNERS = {
  new: { label: 'New', dayCount: 0, newCardsPerDay: 30, maxReviewsPerDay: 30, daysToExam: 300 },
  dayTen: {
    label: 'Day 10, free tier',
    dayCount: 9,
    newCardsPerDay: 15,
    maxReviewsPerDay: 30,
    daysToExam: 80,
  },
  sixMonths: {
    label: 'Six months in',
    dayCount: 182,
    newCardsPerDay: 6,
    maxReviewsPerDay: 150,
    daysToExam: 80,
  },
  examNextWeek: {
    label: 'Exam next week',
    dayCount: 240,
    newCardsPerDay: 8,
    maxReviewsPerDay: 200,
    daysToExam: 7,
  },
} satisfies Record<string, SampleLearner & { label: string }>;
