import { defineMetadataEntry } from '../database/metadataRepository';
import { listStudiedCards } from '../database/queueRepository';
import type { LocalDate } from '../domain/calendar';
import {
  calculateDailyShare,
  calculateFreeCapacity,
  isFinalReviewPeriod,
  selectFinalReviewCards,
} from '../domain/finalReview';
import { getToday } from './localTime';
import { getProfile } from './profile';
import { getQuota } from './quota';
import type { Services } from './services';

export interface FinalReview {
  /** What is left of today's share. */
  todayCardIds: string[];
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
export async function getFinalReview(services: Services): Promise<FinalReview | null> {
  const today = getToday(services.clock);
  const { examDate } = await getProfile(services);
  if (examDate === null || !isFinalReviewPeriod(today, examDate)) {
    return null;
  }
  const [studiedCards, quota] = await Promise.all([
    listStudiedCards(services.database),
    getQuota(services),
  ]);
  const cardIds = selectFinalReviewCards(studiedCards, examDate).map(card => card.id);
  if (cardIds.length === 0) {
    return null;
  }
  const deferredCount = await getDeferredCount(services, examDate, cardIds.length);
  const capacity = calculateFreeCapacity(studiedCards, quota.remainingCardCount, today, examDate);
  return {
    todayCardIds: cardIds.slice(0, Math.max(0, cardIds.length - deferredCount)),
    remainingCount: cardIds.length,
    freeCapacity: capacity < cardIds.length ? capacity : null,
  };
}
