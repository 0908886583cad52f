import { clamp } from 'es-toolkit/math';

export const BACKLOG_LIMIT = 100;
export const EXTRA_NEW_CARD_COUNT = 10;

const ESTIMATED_CARDS_PER_MINUTE = 3;

/** Counts of the cards that are neither retired nor suspended. */
export interface CardCounts {
  dueCount: number;
  /** Cards due before today. */
  backlogCount: number;
  dueTomorrowCount: number;
  unseenCount: number;
  introducedTodayCount: number;
  weakCount: number;
}

export interface QueueSize {
  dueCount: number;
  newCount: number;
  areNewCardsPaused: boolean;
}

/** Sizes today's queue before the quota is applied. */
export function calculateQueueSize(counts: CardCounts, newCardsPerDay: number): QueueSize {
  const newCount = clamp(newCardsPerDay - counts.introducedTodayCount, 0, counts.unseenCount);
  const areNewCardsPaused = newCount > 0 && counts.backlogCount > BACKLOG_LIMIT;
  return {
    dueCount: counts.dueCount,
    newCount: areNewCardsPaused ? 0 : newCount,
    areNewCardsPaused,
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
