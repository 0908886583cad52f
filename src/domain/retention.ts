import { countDaysBetween, type LocalDate } from './calendar';

/** R(S), the strength of a card on the day its interval ends. */
export const DUE_RETENTION = Math.exp(-1);

export interface RetentionInput {
  lastReviewedOn: LocalDate;
  intervalDays: number;
}

/** R(t) = exp(−t/S), in the range 0 to 1. A negative `elapsedDays` counts as 0. */
export function calculateRetention(elapsedDays: number, intervalDays: number): number {
  return Math.exp(-Math.max(0, elapsedDays) / intervalDays);
}

export function calculateMemoryStrength(card: RetentionInput, date: LocalDate): number {
  return calculateRetention(countDaysBetween(card.lastReviewedOn, date), card.intervalDays);
}
