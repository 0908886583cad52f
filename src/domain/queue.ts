import { clamp } from 'es-toolkit/math';
import { FREE_CARDS_PER_DAY, type AccessTier } from './quota';

export const EXTRA_CARD_COUNT = 10;

const BACKLOG_LIMIT = 100;
const BACKLOG_CARDS_PER_DAY = 50;
const ESTIMATED_CARDS_PER_MINUTE = 3;

/** Counts of the cards that are neither retired nor suspended. */
export interface CardCounts {
  dueCount: number;
  /** Cards due before today. */
  backlogCount: number;
  dueTomorrowCount: number;
  unseenCount: number;
  introducedTodayCount: number;
  /** Due cards that were graded today. A lapse in early practice does not count. */
  rescheduledTodayCount: number;
  weakCount: number;
}

export interface QueueSize {
  dueCount: number;
  newCount: number;
  /** While catching up, the days that the backlog takes to clear, today included. */
  catchUpDayCount: number | null;
}

/**
 * Sizes today's queue before the quota is applied. After a long break, the queue is the cards that
 * fell due today plus a fixed share of the backlog, and has no new cards.
 */
export function calculateQueueSize(
  counts: CardCounts,
  newCardsPerDay: number,
  tier: AccessTier,
): QueueSize {
  const { dueCount, backlogCount, rescheduledTodayCount } = counts;
  // Reviews take the most overdue cards first, so this is the backlog at the start of the day.
  const initialBacklogCount = backlogCount > 0 ? backlogCount + rescheduledTodayCount : 0;
  if (initialBacklogCount <= BACKLOG_LIMIT) {
    const newCount = clamp(newCardsPerDay - counts.introducedTodayCount, 0, counts.unseenCount);
    return { dueCount, newCount, catchUpDayCount: null };
  }
  const backlogShare = tier === 'free' ? FREE_CARDS_PER_DAY : BACKLOG_CARDS_PER_DAY;
  return {
    dueCount: Math.max(0, dueCount - backlogCount + backlogShare - rescheduledTodayCount),
    newCount: 0,
    catchUpDayCount: Math.ceil(initialBacklogCount / backlogShare),
  };
}

/** Cuts the queue to `maxCardCount`, dropping new cards before due cards. */
export function limitQueueSize(size: QueueSize, maxCardCount: number): QueueSize {
  const dueCount = Math.min(size.dueCount, maxCardCount);
  return { ...size, dueCount, newCount: Math.min(size.newCount, maxCardCount - dueCount) };
}

export function countQueuedCards(size: QueueSize): number {
  return size.dueCount + size.newCount;
}

export function estimateReviewMinutes(cardCount: number): number {
  return Math.ceil(cardCount / ESTIMATED_CARDS_PER_MINUTE);
}
