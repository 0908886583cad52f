import { defineMetadataEntry } from '../database/metadataRepository';
import { getFinalReviewCounts, listStudiedCards } from '../database/queueRepository';
import type { LocalDate } from '../domain/calendar';
import {
  calculateDailyShare,
  calculateFreeCapacity,
  isFinalReviewPeriod,
  selectFinalReviewCards,
} from '../domain/finalReview';
import { getToday } from './localTime';
import { getDailyStatus, type DailyStatus } from './quota';
import type { Services } from './services';

export interface FinalReview {
  /** What is left of today's share. */
  todayCount: number;
  remainingCount: number;
  /** Set when the free quota cannot fit `remainingCount`. */
  freeCapacity: number | null;
}

interface FinalReviewDay {
  today: LocalDate;
  examDate: LocalDate;
  /** The cards left for later days. It is stored, so that today's share shrinks as it is done. */
  deferredCount: number;
}

const finalReviewDayEntry = defineMetadataEntry<FinalReviewDay>('finalReviewDay');

async function getDeferredCount(
  { database, clock }: Services,
  examDate: LocalDate,
  remainingCount: number,
): Promise<number> {
  const today = getToday(clock);
  const storedDay = await finalReviewDayEntry.getValue(database);
  const deferredCount = remainingCount - calculateDailyShare(remainingCount, today, examDate);
  // The count rises within a day when a sync or a resumed card adds to the final review.
  if (
    storedDay?.today === today &&
    storedDay.examDate === examDate &&
    storedDay.deferredCount >= deferredCount
  ) {
    return storedDay.deferredCount;
  }
  await database.commitStatements(
    finalReviewDayEntry.buildUpdate({ today, examDate, deferredCount }),
  );
  return deferredCount;
}

/** Returns null outside the final period, and once no card is left. */
export async function getFinalReview(
  services: Services,
  { profile: { examDate }, quota }: DailyStatus,
): Promise<FinalReview | null> {
  const today = getToday(services.clock);
  if (examDate === null || !isFinalReviewPeriod(today, examDate)) {
    return null;
  }
  const { remainingCount, dueCount } = await getFinalReviewCounts(services.database, examDate);
  if (remainingCount === 0) {
    return null;
  }
  const deferredCount = await getDeferredCount(services, examDate, remainingCount);
  const capacity = calculateFreeCapacity(dueCount, quota.remainingCardCount, today, examDate);
  return {
    todayCount: Math.max(0, remainingCount - deferredCount),
    remainingCount,
    freeCapacity: capacity < remainingCount ? capacity : null,
  };
}

/** Lists what is left of today's share, most urgent first. */
export async function listFinalReviewCardIds(services: Services): Promise<string[]> {
  const dailyStatus = await getDailyStatus(services);
  const { examDate } = dailyStatus.profile;
  const finalReview = await getFinalReview(services, dailyStatus);
  if (examDate === null || finalReview === null) {
    return [];
  }
  const cards = selectFinalReviewCards(await listStudiedCards(services.database), examDate);
  return cards.slice(0, finalReview.todayCount).map(card => card.id);
}
