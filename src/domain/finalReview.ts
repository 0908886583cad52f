import { sortBy } from 'es-toolkit/array';
import { addDays, countDaysBetween, type LocalDate } from './calendar';
import { FREE_CARDS_PER_DAY } from './quota';
import { calculateMemoryStrength, type RetentionInput } from './retention';

export const FINAL_REVIEW_DAYS = 14;

export interface StudiedCard extends RetentionInput {
  id: string;
  dueAt: LocalDate;
  isWeak: boolean;
  priority: number;
}

/** The period ends on the day before the exam. */
export function isFinalReviewPeriod(today: LocalDate, examDate: LocalDate): boolean {
  return today < examDate && countDaysBetween(today, examDate) <= FINAL_REVIEW_DAYS;
}

export function getFinalReviewStart(examDate: LocalDate): LocalDate {
  return addDays(examDate, -FINAL_REVIEW_DAYS);
}

/** Returns the cards that SM-2 alone would not show in the final period, most urgent first. */
export function selectFinalReviewCards(cards: StudiedCard[], examDate: LocalDate): StudiedCard[] {
  const periodStart = getFinalReviewStart(examDate);
  const candidates = cards
    .filter(card => card.dueAt >= examDate && card.lastReviewedOn < periodStart)
    .map(card => ({ ...card, examStrength: calculateMemoryStrength(card, examDate) }));
  return sortBy(candidates, [card => (card.isWeak ? 0 : 1), 'priority', 'examStrength']);
}

export function calculateDailyShare(
  cardCount: number,
  today: LocalDate,
  examDate: LocalDate,
): number {
  return Math.ceil(cardCount / countDaysBetween(today, examDate));
}

/** Counts the free reviews before the exam that the `dueCount` cards due by then leave unused. */
export function calculateFreeCapacity(
  dueCount: number,
  remainingTodayCount: number,
  today: LocalDate,
  examDate: LocalDate,
): number {
  const laterDayCount = countDaysBetween(today, examDate) - 1;
  return Math.max(0, remainingTodayCount + laterDayCount * FREE_CARDS_PER_DAY - dueCount);
}
