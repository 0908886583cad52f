import { meanBy } from 'es-toolkit/math';
import { addDays, listDates, type LocalDate } from '../../src/domain/calendar';
import {
  calculateDailyShare,
  FINAL_REVIEW_DAYS,
  isFinalReviewPeriod,
  selectFinalReviewCards,
  type StudiedCard,
} from '../../src/domain/finalReview';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { calculateMemoryStrength } from '../../src/domain/retention';
import {
  getNextSchedule,
  GRADE,
  isDue,
  NEW_SCHEDULE,
  type GradedSchedule,
} from '../../src/domain/scheduler';
import { createSeededRandom } from '../seededRandom';

const EXAM_DATE = '2027-11-27';
const DAY_COUNT = 200;
const CARD_COUNT = 1952;
const RECALL_RATE = 0.85;

interface ExamReadiness {
  /** The share of studied cards that were graded in the last 14 days. */
  recentlySeenShare: number;
  meanStrength: number;
}

/** Simulates a premium learner who does every daily queue for 200 days, at 85% recall. */
export function simulateExamPreparation(seed: number, usesFinalReview: boolean): ExamReadiness {
  const getRandom = createSeededRandom(seed);
  const unseenIds = Array.from({ length: CARD_COUNT }, (_, index) => String(index));
  const cardsById = new Map<string, StudiedCard & GradedSchedule>();
  const listCards = (): StudiedCard[] => [...cardsById.values()];

  function gradeCard(id: string, today: LocalDate): void {
    const grade = getRandom() < RECALL_RATE ? GRADE.knewIt : GRADE.dontKnow;
    const schedule = getNextSchedule(cardsById.get(id) ?? NEW_SCHEDULE, grade, today);
    cardsById.set(id, { ...schedule, id, lastReviewedOn: today, isWeak: false, priority: 1 });
  }

  for (const today of listDates(addDays(EXAM_DATE, -DAY_COUNT), addDays(EXAM_DATE, -1))) {
    listCards()
      .filter(card => isDue(card, today))
      .forEach(card => gradeCard(card.id, today));
    unseenIds.splice(0, DEFAULT_PROFILE.newCardsPerDay).forEach(id => gradeCard(id, today));
    if (usesFinalReview && isFinalReviewPeriod(today, EXAM_DATE)) {
      const cards = selectFinalReviewCards(listCards(), EXAM_DATE);
      cards
        .slice(0, calculateDailyShare(cards.length, today, EXAM_DATE))
        .forEach(card => gradeCard(card.id, today));
    }
  }

  const periodStart = addDays(EXAM_DATE, -FINAL_REVIEW_DAYS);
  return {
    recentlySeenShare: meanBy(listCards(), card => Number(card.lastReviewedOn >= periodStart)),
    meanStrength: meanBy(listCards(), card => calculateMemoryStrength(card, EXAM_DATE)),
  };
}
